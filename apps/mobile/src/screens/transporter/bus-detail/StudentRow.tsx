import type { RosterEntry } from '@school-transport/types';
import { Badge, Card, space, Text } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { timeOf, type Calendar } from '../shared/calendar';
import { dotted, undroppedStatus, type Status } from '../shared/status-words';

/** The status comes as plain values, so that another child's mark does not render this row. */
interface StudentRowProps extends Status {
  student: RosterEntry;
  /** The trip that the status is about. */
  tripId: string | undefined;
  calendar: Calendar;
}

export const StudentRow = memo(function StudentRow({
  student,
  tripId,
  calendar,
  ...status
}: StudentRowProps): ReactElement {
  return (
    <Card accessible testID="student-row" style={styles.row}>
      <Text variant="strong">{student.name}</Text>
      <Text variant="caption" ink="quiet" style={styles.details}>
        {dotted(student.classSection, student.stopName)}
      </Text>
      <Badge {...status} />
      {student.undropped
        .filter((ride) => ride.tripId !== tripId)
        .map((ride) => (
          <View key={ride.tripId} style={styles.note}>
            <Badge {...undroppedStatus(ride.boardedAt, calendar)} />
          </View>
        ))}
      {student.refused.map((refused) => (
        <Text key={refused.id} variant="label" ink="danger" style={styles.note}>
          {strings.transporter.child.refused(refused, timeOf(refused.at, calendar))}
        </Text>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: space.md },
  details: { marginBottom: space.sm },
  note: { marginTop: space.sm },
});
