import {
  childHistorySchema,
  flagCountsSchema,
  groupNamesSchema,
  todaySchema,
  type ChildGroup,
  type ChildHistory,
  type CorrectRide,
  type FlagCounts,
  type GroupNames,
  type MatchGuest,
  type Reopening,
  type Resolution,
  type Today,
} from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

export interface TodayApi {
  read(schoolId: string): Promise<Today>;
  names(schoolId: string, group: ChildGroup): Promise<GroupNames>;
  /** `childId` may be a guest's. */
  history(schoolId: string, childId: string): Promise<ChildHistory>;
  flagCounts(): Promise<FlagCounts>;
  /** These four are safe to send again with the same id. */
  resolve(busId: string, request: Resolution): Promise<void>;
  reopen(busId: string, request: Reopening): Promise<void>;
  correct(busId: string, request: CorrectRide): Promise<void>;
  matchGuest(busId: string, request: MatchGuest): Promise<void>;
}

export function todayCalls(transporter: Channel): TodayApi {
  return {
    read: (schoolId) => transporter.get(path`/schools/${schoolId}/today`, todaySchema),
    names: (schoolId, group) =>
      transporter.get(path`/schools/${schoolId}/today/names`, groupNamesSchema, { group }),
    history: (schoolId, childId) =>
      transporter.get(path`/schools/${schoolId}/children/${childId}/history`, childHistorySchema),
    flagCounts: () => transporter.get('/flag-counts', flagCountsSchema),
    resolve: (busId, body) => transporter.tell('post', path`/buses/${busId}/resolutions`, body),
    reopen: (busId, body) => transporter.tell('post', path`/buses/${busId}/reopenings`, body),
    correct: (busId, body) => transporter.tell('post', path`/buses/${busId}/corrections`, body),
    matchGuest: (busId, body) =>
      transporter.tell('post', path`/buses/${busId}/guest-matches`, body),
  };
}
