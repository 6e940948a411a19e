import { Button, Card, IconTile, space, Text, themedStyles } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { signOut } from '../../services/api';
import { entry } from '../../strings/entry';

interface EntryCardProps {
  title: string;
  signedIn?: boolean;
  children: ReactNode;
}

/** A step on the way in, alone on the page. */
export function EntryCard({ title, signedIn, children }: EntryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.place}>
      <Card style={styles.card}>
        <IconTile name="school" />
        <Text variant="display" role="heading">
          {title}
        </Text>
        {children}
      </Card>
      {signedIn && <Button small variant="quiet" label={entry.signOut} onPress={signOut} />}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.ground },
  place: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  card: { width: '100%', maxWidth: 480, padding: space.xl },
}));
