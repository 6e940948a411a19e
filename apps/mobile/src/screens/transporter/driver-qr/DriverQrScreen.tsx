import { queryKeys, useDriverCode, useGenerateCode } from '@school-transport/api-client';
import { Button, Caption, EmptyState, Notice, Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { ofBus, useLive } from '../live/use-live';
import { ButtonPair, inPair } from '../shared/ButtonPair';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { CodeCard } from './CodeCard';
import { RegenerateButton } from './RegenerateButton';
import { useShare } from './use-share';

const words = strings.transporter.driverQr;
const { busName } = strings.common;

export function DriverQrScreen({ route }: ScreenProps<'DriverQr'>): ReactElement {
  const { busId, ...labels } = route.params;
  const query = useDriverCode(busId);
  // A colleague may regenerate the code that is on show.
  useLive(queryKeys.driverCode(busId), ofBus(busId));
  const code = shownData(query);
  const generate = useGenerateCode(busId);
  const { card, share, busy, setback } = useShare(query, words.picture(busName(labels.busNumber)));
  const unconfirmed = !code || isOutOfReach(query);

  const footer =
    code === null ? (
      <>
        {generate.error && <Notice tone="danger" message={failureMessage(generate.error)} />}
        <Button
          icon="qr"
          label={words.generate}
          busy={generate.isPending}
          disabled={isOutOfReach(query)}
          onPress={() => generate.mutate()}
        />
      </>
    ) : (
      <>
        {setback && <Notice tone="danger" message={setback} />}
        <ButtonPair>
          <RegenerateButton bus={route.params} disabled={unconfirmed} />
          <Button
            icon="share"
            label={words.share}
            busy={busy}
            disabled={unconfirmed}
            onPress={share}
            style={inPair}
          />
        </ButtonPair>
      </>
    );

  return (
    <Screen
      title={words.title}
      subtitle={code ? undefined : dotted(busName(labels.busNumber), labels.schoolName)}
      back={useBack()}
      pinned={<Freshness query={query} />}
      footer={footer}
    >
      {code === undefined && <NotLoaded error={query.error} onRetry={query.refetch} />}
      {code === null && <EmptyState icon="qr" title={words.none} message={words.noneHelp} />}
      {code && (
        <>
          <CodeCard ref={card} code={code} {...labels} />
          <Caption centered>{words.caution}</Caption>
        </>
      )}
    </Screen>
  );
}
