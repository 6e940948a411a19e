import {
  childHistorySchema,
  flagCountsSchema,
  flagDetailSchema,
  flagPageSchema,
  groupNamesSchema,
  todaySchema,
  type ChildGroup,
  type ChildHistory,
  type ClosePaperwork,
  type CorrectRide,
  type FlagCounts,
  type FlagDetail,
  type FlagPage,
  type FlagQuery,
  type GroupNames,
  type MatchGuest,
  type NoBuses,
  type Reopening,
  type Resolution,
  type Today,
  type VoidTrip,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

export interface TodayApi {
  read(schoolId: string): Promise<Today>;
  names(schoolId: string, group: ChildGroup, offset?: number): Promise<GroupNames>;
  /** `childId` may be a guest's. */
  history(schoolId: string, childId: string): Promise<ChildHistory>;
  flagCounts(): Promise<FlagCounts>;
  flags(schoolId: string, query?: FlagQuery): Promise<FlagPage>;
  /** Open or closed. */
  flag(schoolId: string, flagId: string): Promise<FlagDetail>;
  /** This and the rest are safe to send again, with the same id where they have one. */
  acknowledge(schoolId: string, flagId: string): Promise<void>;
  resolve(busId: string, request: Resolution): Promise<void>;
  reopen(busId: string, request: Reopening): Promise<void>;
  correct(busId: string, request: CorrectRide): Promise<void>;
  matchGuest(busId: string, request: MatchGuest): Promise<void>;
  voidTrip(busId: string, request: VoidTrip): Promise<void>;
  closePaperwork(schoolId: string, request: ClosePaperwork): Promise<void>;
  noBuses(schoolId: string, request: NoBuses): Promise<void>;
}

export function todayCalls(transporter: Channel): TodayApi {
  const tell = (url: string, body: object = {}): Promise<void> =>
    transporter.tell('post', url, body);
  return {
    read: (schoolId) => transporter.get(path`/schools/${schoolId}/today`, todaySchema),
    names: (schoolId, group, offset) =>
      transporter.get(path`/schools/${schoolId}/today/names`, groupNamesSchema, { group, offset }),
    history: (schoolId, childId) =>
      transporter.get(path`/schools/${schoolId}/children/${childId}/history`, childHistorySchema),
    flagCounts: () => transporter.get('/flag-counts', flagCountsSchema),
    flags: (schoolId, query) =>
      transporter.get(path`/schools/${schoolId}/flags`, flagPageSchema, query),
    flag: (schoolId, flagId) =>
      transporter.get(path`/schools/${schoolId}/flags/${flagId}`, flagDetailSchema),
    acknowledge: (schoolId, flagId) => tell(path`/schools/${schoolId}/flags/${flagId}/acknowledge`),
    resolve: (busId, body) => tell(path`/buses/${busId}/resolutions`, body),
    reopen: (busId, body) => tell(path`/buses/${busId}/reopenings`, body),
    correct: (busId, body) => tell(path`/buses/${busId}/corrections`, body),
    matchGuest: (busId, body) => tell(path`/buses/${busId}/guest-matches`, body),
    voidTrip: (busId, body) => tell(path`/buses/${busId}/voidings`, body),
    closePaperwork: (schoolId, body) => tell(path`/schools/${schoolId}/paperwork/close`, body),
    noBuses: (schoolId, body) => tell(path`/schools/${schoolId}/no-buses`, body),
  };
}
