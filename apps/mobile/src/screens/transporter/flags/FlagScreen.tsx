import { queryKeys, useDayChange, useFlag, useToday } from '@school-transport/api-client';
import type { Flag, Resolution } from '@school-transport/types';
import { Notice } from '@school-transport/ui';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { useAnswerForm } from '../correcting/answer-form';
import { AnswerScreen } from '../correcting/AnswerScreen';
import { answerChoices } from '../correcting/choices';
import { OtherBusQuestions } from '../correcting/OtherBusQuestions';
import { useRequestIds } from '../correcting/requests';
import { ofSchool, useLive } from '../live/use-live';
import { timeOf, useCalendar, type Calendar } from '../shared/calendar';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { FlagCard } from './FlagCard';
import { subjectOf } from './FlagSummary';

const words = strings.transporter.flags;

/** One flag, open or closed, with its answers. The banner and an alert's link both lead here. */
export function FlagScreen({ route }: ScreenProps<'Flag'>): ReactElement {
  const { schoolId, flagId } = route.params;
  const query = useFlag(schoolId, flagId);
  useLive(queryKeys.flag(schoolId, flagId), ofSchool(schoolId));
  // Today gives the school's clock, the latest answers, and an offline copy of the flag.
  const todayQuery = useToday(schoolId);
  const today = shownData(todayQuery);
  const calendar = useCalendar(today?.school, query);
  const detail = today && shownData(query);
  const offline = isOutOfReach(query);
  const flag = detail ?? (offline ? today?.flags.find(({ id }) => id === flagId) : undefined);

  const { withId, isAmong } = useRequestIds();
  const { mutateAsync, isSuccess } = useDayChange((api, sent: Resolution & { busId: string }) => {
    const { busId, ...request } = sent;
    return api.resolve(busId, request);
  });
  const asksForDrop = flag?.direction === 'from_school';
  const form = useAnswerForm(async ({ finding, otherBusId, dropped, note }) => {
    if (!flag || !finding) return;
    const otherBus = finding === 'arrived' && {
      otherBusId: otherBusId ?? undefined,
      dropped: dropped ?? undefined,
    };
    const request = { busId: flag.busId, flagId, finding, ...otherBus, note: note || undefined };
    await mutateAsync(withId(request));
  }, asksForDrop);

  // If the child's status changes meanwhile, the user must choose again.
  const { setValue, control } = form;
  const status = flag?.children[0]?.status;
  useEffect(() => setValue('finding', null), [status, setValue]);
  const tookAnotherBus = useWatch({ control, name: 'finding' }) === 'arrived';

  return (
    <AnswerScreen
      title={flag ? subjectOf(flag) : words.title}
      subtitle={dotted(flag && !flag.closed && words.levels[flag.level], today?.school.name)}
      form={form}
      choices={detail && !detail.closed ? answerChoices(detail, calendar) : []}
      followUp={detail && tookAnotherBus && <OtherBusQuestions form={form} flag={detail} />}
      saved={isSuccess || isAmong(today?.corrections)}
      offline={offline}
      pinned={<Freshness query={query} also={offline ? todayQuery : query} />}
    >
      {flag?.closed && <Closed closed={flag.closed} calendar={calendar} />}
      {flag ? (
        <FlagCard
          answering
          flag={flag}
          schoolId={schoolId}
          calendar={calendar}
          readOnly={offline}
        />
      ) : (
        <NotLoaded
          error={query.error ?? todayQuery.error}
          onRetry={() => [query, todayQuery].forEach((each) => void each.refetch())}
        />
      )}
    </AnswerScreen>
  );
}

interface ClosedProps {
  closed: NonNullable<Flag['closed']>;
  calendar: Calendar;
}

function Closed({ closed: { at, by, why }, calendar }: ClosedProps): ReactElement {
  const time = timeOf(at, calendar);
  const message = dotted(words.whatHappened[why], by ? words.byAt(by, time) : words.closedAt(time));
  return <Notice title={words.closed} message={message} />;
}
