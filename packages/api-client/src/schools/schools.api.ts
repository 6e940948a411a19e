import { schoolListSchema, type School } from '@school-transport/types';
import type { Channel } from '../transport/channel';

export interface SchoolsApi {
  search(q: string): Promise<School[]>;
}

export function schoolCalls(anyone: Channel): SchoolsApi {
  return { search: (q) => anyone.get('/schools', schoolListSchema, { q }) };
}
