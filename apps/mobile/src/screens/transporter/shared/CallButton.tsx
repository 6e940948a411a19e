import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { callNumber } from '../../../services/call';

interface CallButtonProps {
  phone: string | null | undefined;
  label: (phone: string) => string;
}

/** It shows the number, for a desk with no dialler, and works offline. */
export function CallButton({ phone, label }: CallButtonProps): ReactElement | null {
  if (!phone) return null;
  return (
    <Button
      small
      variant="secondary"
      icon="call"
      label={label(phone)}
      onPress={() => callNumber(phone)}
    />
  );
}
