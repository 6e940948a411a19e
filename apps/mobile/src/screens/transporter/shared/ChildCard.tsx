import { useNavigation } from '@react-navigation/native';
import { Badge, Card, ListRow, space } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteParams } from '../../../routes';
import { Captions } from './Captions';
import type { Status } from './status-words';

interface ChildCardProps {
  child: RouteParams['Child'];
  details: (string | false | undefined)[];
  statuses: Status[];
  testID: string;
  children?: ReactNode;
}

/** A child in any list. A tap opens their history. */
export function ChildCard({
  child,
  details,
  statuses,
  testID,
  children,
}: ChildCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card flush testID={testID}>
      <ListRow title={child.name} onPress={() => navigation.navigate('Child', child)}>
        <Captions lines={details} />
        <View style={styles.statuses}>
          {statuses.map((status, index) => (
            <Badge key={index} {...status} />
          ))}
          {children}
        </View>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ statuses: { gap: space.xs, marginTop: space.sm } });
