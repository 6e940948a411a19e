import { Notice, SkeletonList } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { messageOf } from '../services/api';
import { common } from '../strings/common';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data once it has come. If a refetch fails, the old data stays under the error. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { data, error, refetch } = query;
  const retry = { label: common.tryAgain, onPress: () => void refetch() };
  return (
    <>
      {error ? <Notice tone="danger" message={messageOf(error)} action={retry} /> : null}
      {data !== undefined && children(data)}
      {data === undefined && !error && <SkeletonList label={common.loading} rows={3} />}
    </>
  );
}
