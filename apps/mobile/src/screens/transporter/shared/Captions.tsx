import { Text } from '@school-transport/ui';
import type { ComponentProps, ReactElement } from 'react';

interface CaptionsProps {
  /** Those that are not text are left out. */
  lines: (string | false | null | undefined)[];
  ink?: ComponentProps<typeof Text>['ink'];
}

export function Captions({ lines, ink = 'quiet' }: CaptionsProps): ReactElement[] {
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="caption" ink={ink}>
      {line}
    </Text>
  ));
}
