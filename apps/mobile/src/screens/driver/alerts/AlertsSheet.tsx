import { Button, ConfirmDialog, Notice, Sheet, space, Text } from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';
import type { Alert } from './alerts';
import { lineOf } from './tap-words';
import { useAlerts, useRemedies } from './use-alerts';

const words = strings.alerts;

export function AlertsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const alerts = useAlerts();
  const { beforeScan, otherBuses } = useBoard((state) => ({
    beforeScan: state.view.beforeScan,
    otherBuses: state.otherBuses,
  }));
  const [discarding, setDiscarding] = useState<Alert['removal']>();
  const count = discarding === 'discard' ? beforeScan : otherBuses.length;
  const allClear = alerts.length === 0;
  useEffect(() => {
    if (allClear) onClose();
  }, [allClear, onClose]);

  function discard(): void {
    setDiscarding(undefined);
    void (discarding === 'discard' ? tripQueue.discardBeforeScan() : tripQueue.dismiss(otherBuses));
  }

  if (discarding && count > 0) {
    return (
      <ConfirmDialog
        danger
        title={words.discardTitle(count)}
        message={words.discardHelp}
        confirm={{ label: words.discardConfirm, onPress: discard }}
        cancel={{ label: words.keep, onPress: () => setDiscarding(undefined) }}
      />
    );
  }
  return (
    <Sheet title={words.title} onClose={onClose}>
      {alerts.map((alert) => (
        <AlertDetails
          key={alert.heading ?? alert.help}
          alert={alert}
          onDiscard={() => setDiscarding(alert.removal)}
        />
      ))}
    </Sheet>
  );
}

interface AlertDetailsProps {
  alert: Alert;
  onDiscard: () => void;
}

/** The buttons come before the list, which may be longer than the screen. */
function AlertDetails({ alert, onDiscard }: AlertDetailsProps): ReactElement {
  const { tone, icon, title, heading, help, lines = [], taps = [], remedies, removal } = alert;
  const board = useBoard((state) => state.board);
  const offers = useRemedies();
  const now = tripQueue.now();
  return (
    <View style={styles.alert}>
      <Notice tone={tone} icon={icon} title={heading ?? title} message={help} />
      {remedies.map((remedy) => (
        <Button
          key={remedy}
          variant={remedy === 'send' ? 'primary' : 'secondary'}
          {...offers[remedy]}
        />
      ))}
      {removal && removal !== 'dismiss' && (
        <Button variant="secondary" label={words.discard} onPress={onDiscard} />
      )}
      {removal === 'dismiss' && (
        <Button
          variant="secondary"
          label={strings.common.dismiss}
          onPress={() => void tripQueue.dismiss(taps)}
        />
      )}
      {[...lines, ...taps.map((entry) => lineOf(entry, board, now))].map((line, index) => (
        <Text key={index} variant="strong" style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { gap: space.sm, marginBottom: space.sm },
  line: { paddingHorizontal: space.md },
});
