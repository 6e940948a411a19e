import type { ApiQuery } from '@school-transport/api-client';
import type { OfficeRole, OfficeSchool } from '@school-transport/types';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { SchoolCalls } from './office.api';

/** The school in view, its routes, and who is looking. */
export interface Desk {
  school: OfficeSchool;
  calls: SchoolCalls;
  role: OfficeRole;
}

export const DeskContext = createContext<Desk | null>(null);

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('useDesk needs a DeskContext above it.');
  return desk;
}

/** A query about the school in view. It is refetched after any form is sent. */
export function useRead<Data>(
  key: unknown[],
  read: (desk: Desk) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData' | 'refetchInterval'> & {
    refetchOnWindowFocus?: false;
  },
): ApiQuery<Data> {
  const desk = useDesk();
  return useQuery({
    queryKey: [desk.school.code, ...key],
    queryFn: () => read(desk),
    gcTime: 0,
    ...options,
  }) as ApiQuery<Data>;
}
