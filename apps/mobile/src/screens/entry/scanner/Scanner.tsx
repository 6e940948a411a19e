import { useIsFocused } from '@react-navigation/native';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings';
import { InstallOffer } from '../../app/InstallOffer';
import { SlowNote } from '../SlowNote';
import { StepScreen } from '../StepScreen';
import { NoCamera } from './NoCamera';
import { SetbackNotice } from './SetbackNotice';
import { useCameraAccess } from './use-camera-access';
import { useScan, type CodeKind } from './use-scan';
import { Viewfinder } from './Viewfinder';

const words = strings.entry.scanner;

interface ScannerProps {
  kind: CodeKind;
  /** Takes a code to the server. Scanning waits for it, and what it throws is shown. */
  redeem: (qr: string) => Promise<void>;
  /** `redeem` is waiting for the user's answer, not for the server. */
  waitingOnUser?: boolean;
}

export function Scanner({ kind, redeem, waitingOnUser }: ScannerProps): ReactElement {
  const focused = useIsFocused();
  const camera = useCameraAccess();
  const scan = useScan(kind, redeem);
  const checking = scan.checking && !waitingOnUser;
  const blind = camera.access !== 'asking' && camera.access !== 'granted';
  return (
    <StepScreen
      step={3}
      role={kind === 'driver' ? 'driver' : 'transporter'}
      label={kind === 'driver' ? strings.entry.steps.scan : strings.entry.signIn.scanQr}
      footer={
        <Button
          variant={camera.access === 'unavailable' ? 'primary' : 'secondary'}
          icon="photo"
          label={words.fromPhoto}
          busy={checking}
          onPress={scan.fromPhoto}
        />
      }
    >
      {kind === 'driver' && <InstallOffer beforeScan />}
      {scan.setback && <SetbackNotice kind={kind} setback={scan.setback} />}
      <SlowNote waiting={checking} />
      {blind ? (
        <NoCamera camera={camera} />
      ) : (
        <Viewfinder
          on={focused && camera.access === 'granted'}
          caption={checking ? words.checking : words[kind].aim}
          onCode={scan.fromCamera}
          onFailure={camera.reportFailure}
        />
      )}
    </StepScreen>
  );
}
