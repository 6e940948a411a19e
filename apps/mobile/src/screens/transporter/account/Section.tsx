import { Card, Column, Text } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Card flush>{children}</Card>
    </Column>
  );
}
