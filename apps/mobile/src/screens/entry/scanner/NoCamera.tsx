import { Button, EmptyState, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import type { CameraControl } from './use-camera-access';

const words = strings.entry.scanner;

/** Takes the viewfinder's place, with the reason and the way out. */
export function NoCamera({ camera }: { camera: CameraControl }): ReactElement {
  const [byHand, setByHand] = useState(false);
  const again = { label: strings.common.tryAgain, onPress: camera.askAgain };

  if (camera.access === 'unavailable') {
    return <EmptyState icon="cameraOff" tone="neutral" {...words.noCamera} action={again} />;
  }
  if (camera.access === 'offline') {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={strings.common.noConnection}
        action={again}
      />
    );
  }
  return (
    <EmptyState
      icon="cameraOff"
      tone="warning"
      title={words.denied.title}
      message={byHand ? words.settingsByHand : words.denied.message}
    >
      <View style={styles.actions}>
        <Button
          icon="settings"
          label={words.openSettings}
          onPress={async () => setByHand(!(await camera.openSettings()))}
        />
        <Button variant="quiet" {...again} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
});
