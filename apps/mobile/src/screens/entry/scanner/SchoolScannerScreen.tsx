import { useEnrol } from '@school-transport/api-client';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { keepTokens } from '../../../store/session.store';
import { Scanner } from './Scanner';

export function SchoolScannerScreen({ navigation }: ScreenProps<'SchoolScanner'>): ReactElement {
  const enrol = useEnrol();

  async function redeem(qr: string): Promise<void> {
    const reply = await enrol.mutateAsync({ qr });
    if (!('challenge' in reply)) await keepTokens(reply);
    else if (navigation.isFocused()) navigation.replace('TwoFactor', { ...reply, afterQr: true });
  }

  return <Scanner kind="enrol" redeem={redeem} />;
}
