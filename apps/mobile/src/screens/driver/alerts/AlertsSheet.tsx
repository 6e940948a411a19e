import { Button, Notice, Sheet, space, Text } from '@school-transport/ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import type { Alert } from './alerts';
import { REMEDIES, useAlerts } from './use-alerts';

export function AlertsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const alerts = useAlerts();
  const allClear = alerts.length === 0;
  useEffect(() => {
    if (allClear) onClose();
  }, [allClear, onClose]);
  return (
    <Sheet
      visible
      title={strings.driver.alerts.title}
      closeLabel={strings.common.close}
      onClose={onClose}
    >
      {alerts.map((alert) => (
        <AlertDetails key={alert.help} {...alert} />
      ))}
    </Sheet>
  );
}

function AlertDetails({ tone, icon, title, heading, help, lines, remedies }: Alert): ReactElement {
  return (
    <View style={styles.alert}>
      <Notice tone={tone} icon={icon} title={heading ?? title} message={help} />
      {lines?.map((line, index) => (
        <Text key={index} variant="strong" style={styles.line}>
          {line}
        </Text>
      ))}
      {remedies.map((remedy) => (
        <Button
          key={remedy}
          variant={remedy === 'send' ? 'primary' : 'secondary'}
          {...REMEDIES[remedy]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { gap: space.sm, marginBottom: space.sm },
  line: { paddingHorizontal: space.md },
});
