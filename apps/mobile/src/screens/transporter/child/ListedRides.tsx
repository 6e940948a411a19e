import { useNavigation } from '@react-navigation/native';
import { directionSchema, type ChildHistory } from '@school-transport/types';
import { Card, ListRow, Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { listedRide, listingLines } from '../shared/status-words';

const words = strings.transporter.rides;

/** Where the roster puts a child. Each ride opens its bus. */
export function ListedRides({ child }: Pick<ChildHistory, 'child'>): ReactElement | null {
  const navigation = useNavigation();
  if (child.guest) return null;
  if (!child.onRoster) return <Notice tone="neutral" message={words.offRoster} />;
  const bothWays = listingLines(child.listing).length === 1;
  return (
    <Card flush>
      {directionSchema.options.slice(0, bothWays ? 1 : 2).map((direction, index) => {
        const ride = child.listing[direction];
        return (
          <ListRow
            key={direction}
            icon="bus"
            divided={index > 0}
            title={listedRide(ride)}
            subtitle={bothWays ? words.bothWays : strings.common.direction[direction]}
            onPress={
              ride
                ? () =>
                    navigation.navigate('BusDetail', {
                      busId: ride.busId,
                      busNumber: ride.busNumber,
                    })
                : undefined
            }
          />
        );
      })}
    </Card>
  );
}
