import { queryKeys, useDriverCode, useGenerateCode } from '@school-transport/api-client';
import { Button, EmptyState, Notice, Screen, Text } from '@school-transport/ui';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { failureMessage } from '../../../services/failure-message';
import { shareImage } from '../../../services/share-image';
import { strings } from '../../../strings';
import { useLive } from '../live/use-live';
import { ButtonPair, inPair } from '../shared/ButtonPair';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOffline, shownData } from '../shared/query-state';
import { CodeCard } from './CodeCard';
import { RegenerateButton } from './RegenerateButton';

const words = strings.transporter.driverQr;
const { busName } = strings.common;

export function DriverQrScreen({ route }: ScreenProps<'DriverQr'>): ReactElement {
  const { busId, ...labels } = route.params;
  const query = useDriverCode(busId);
  // A colleague may regenerate the code that is on show.
  useLive(queryKeys.driverCode(busId), {
    affectedBy: (hint) => hint.busIds.includes(busId),
  });
  const code = shownData(query);
  const generate = useGenerateCode(busId);
  const card = useRef<View>(null);
  const share = useMutation({
    mutationFn: () => shareImage(card, words.picture(busName(labels.busNumber))),
  });

  const footer =
    code === null ? (
      <>
        {generate.error && <Notice tone="danger" message={failureMessage(generate.error)} />}
        <Button
          icon="qr"
          label={words.generate}
          busy={generate.isPending}
          disabled={isOffline(query)}
          onPress={() => generate.mutate()}
        />
      </>
    ) : (
      <>
        {share.isError && <Notice tone="danger" message={words.shareFailed} />}
        <ButtonPair>
          <RegenerateButton busId={busId} disabled={!code || isOffline(query)} />
          <Button
            icon="share"
            label={words.share}
            busy={share.isPending}
            disabled={!code}
            onPress={() => share.mutate()}
            style={inPair}
          />
        </ButtonPair>
      </>
    );

  return (
    <Screen
      title={words.title}
      subtitle={code ? undefined : busName(labels.busNumber)}
      back={useBack()}
      pinned={<Freshness query={query} />}
      footer={footer}
    >
      {code === undefined && <NotLoaded error={query.error} onRetry={query.refetch} />}
      {code === null && <EmptyState icon="qr" title={words.none} message={words.noneHelp} />}
      {code && (
        <>
          <CodeCard ref={card} code={code} {...labels} />
          <Text variant="caption" ink="quiet" centered>
            {words.caution}
          </Text>
        </>
      )}
    </Screen>
  );
}
