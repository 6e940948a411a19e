import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { queryClient } from './services/query-client';

export function App(): ReactElement {
  return <QueryClientProvider client={queryClient} />;
}
