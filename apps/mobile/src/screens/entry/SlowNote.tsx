import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useSlow } from '../../hooks/use-slow';
import { strings } from '../../strings';

export function SlowNote({ waiting }: { waiting: boolean }): ReactElement | null {
  return useSlow(waiting) ? <Notice icon="clock" message={strings.common.slow} /> : null;
}
