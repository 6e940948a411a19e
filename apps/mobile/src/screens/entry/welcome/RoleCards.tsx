import { Card, Icon, IconTile, space, Text, useLargeText, type Tone } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../../store/session.store';
import { strings } from '../../../strings';

const CARDS: { role: Role; tone: Tone }[] = [
  { role: 'transporter', tone: 'brand' },
  { role: 'driver', tone: 'warning' },
];

export function RoleCards({ onChoose }: { onChoose: (role: Role) => void }): ReactElement {
  const stacked = useLargeText();
  return (
    <View style={[styles.cards, !stacked && styles.row]}>
      {CARDS.map(({ role, tone }) => (
        <Card
          key={role}
          onPress={() => onChoose(role)}
          style={[styles.card, !stacked && styles.half]}
        >
          {!stacked && (
            <View style={styles.top}>
              <IconTile name={role} tone={tone} />
              <Icon name="forward" ink="quiet" size={16} />
            </View>
          )}
          <View>
            <Text variant="heading">{strings.entry.roles[role].name}</Text>
            <Text variant={stacked ? 'compact' : 'caption'} ink="quiet">
              {strings.entry.roles[role].does}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  row: { flexDirection: 'row' },
  card: { padding: space.md, gap: space.sm },
  half: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
