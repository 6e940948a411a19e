import { useResolution } from '@school-transport/api-client';
import type { Flag } from '@school-transport/types';
import { Card, Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings';
import { useLiveRoster } from '../bus-detail/use-live-roster';
import { CorrectionCard } from '../flags/CorrectionLines';
import { FlagSummary } from '../flags/FlagSummary';
import { Captions } from '../shared/Captions';
import { Freshness } from '../shared/Freshness';
import { isOutOfReach } from '../shared/query-state';
import { useCalendar } from '../shared/use-calendar';
import { ChildChoices } from './ChildChoices';
import { FindingScreen } from './FindingScreen';
import { resolution, useRequestIds } from './requests';
import { useFindingForm } from './use-finding-form';
import { useFetchedSinceOpened } from './use-fetched-since-opened';

const { correcting: words, flags } = strings.transporter;

/** Of several children none starts out chosen, so that none is closed by oversight. */
function chosenAtFirst({ byChild, children }: Flag): string[] | null {
  if (!byChild) return null;
  return children.length === 1 ? children.map(({ id }) => id) : [];
}

export function ResolveScreen({ route }: ScreenProps<'Resolve'>): ReactElement {
  const { flag: opened, utcOffsetMinutes } = route.params;
  const query = useLiveRoster(opened.busId);
  const roster = useFetchedSinceOpened(query);
  const flag = roster ? roster.bus.flags.find(({ id }) => id === opened.id) : opened;
  const calendar = useCalendar(utcOffsetMinutes, 0);
  const { mutateAsync, isSuccess } = useResolution(opened.busId);
  const { withId, isAmong } = useRequestIds();

  const form = useFindingForm(chosenAtFirst(opened), async ({ childIds, finding, note }) => {
    if (!flag || !finding) return;
    const chosen = flag.children.filter(({ id }) => childIds?.includes(id));
    if (flag.byChild && chosen.length === 0)
      return form.setError('childIds', { message: words.chooseChild });
    await mutateAsync(withId({ ...resolution(flag, finding, chosen), note: note || undefined }));
  });

  const byColleagues = roster?.corrections.filter(
    ({ flag: kind, date, direction }) =>
      kind === opened.kind && date === opened.date && direction === opened.direction,
  );
  return (
    <FindingScreen
      title={flags.resolve}
      subtitle={strings.common.busName(opened.busNumber)}
      form={form}
      findings={flag?.findings ?? []}
      saved={isSuccess || isAmong(roster?.corrections)}
      offline={isOutOfReach(query)}
      pinned={roster && <Freshness query={query} />}
    >
      {flag ? (
        <Card>
          <FlagSummary flag={flag} calendar={calendar} />
          <Captions
            ink="text"
            lines={[!flag.byChild && flag.children.map(({ name }) => name).join(', ')]}
          />
        </Card>
      ) : (
        <Notice title={words.closed} message={words.closedHelp} />
      )}
      {byColleagues?.map((correction) => (
        <CorrectionCard
          key={correction.id}
          correction={correction}
          calendar={calendar}
          readOnly={isOutOfReach(query)}
        />
      ))}
      {flag?.byChild && <ChildChoices form={form} offered={flag.children} />}
    </FindingScreen>
  );
}
