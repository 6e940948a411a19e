import { QueryClientProvider } from '@tanstack/react-query';
import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { onTestFinished, vi } from 'vitest';
import { ApiContext, createQueryClient, type Api } from '../src';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

export async function renderHook<Input, Result>(
  api: Api,
  useHook: (input: Input) => Result,
  first?: NoInfer<Input>,
) {
  const client = createQueryClient();
  const renders: Result[] = [];
  function Probe({ input }: { input: Input }) {
    // Copying reads every field, so that TanStack Query reports each change.
    renders.push({ ...useHook(input) });
    return null;
  }
  const tree = (input: Input) =>
    createElement(
      ApiContext,
      { value: api },
      createElement(QueryClientProvider, { client }, createElement(Probe, { input })),
    );
  const root = await act(async () => create(tree(first as Input)));
  const unmount = () => act(async () => root.unmount());
  onTestFinished(unmount);
  const flush = () => act(() => new Promise<void>((resolve) => setTimeout(resolve, 5)));
  return {
    client,
    renders,
    unmount,
    latest: () => renders.at(-1)!,
    change: (input: Input) => act(async () => root.update(tree(input))),
    async until(holds: (result: Result) => unknown) {
      do await flush();
      while (!holds(renders.at(-1)!));
    },
  };
}
