import { useNavigation } from '@react-navigation/native';
import { useChildPlans } from '@school-transport/api-client';
import { describePlan, firstOverlap } from '@school-transport/rules';
import type { Plan } from '@school-transport/types';
import { Button, Card, ListRow, Notice, space, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage } from '../../../services/failure-message';
import { dayAndTime } from '../../../services/school-time';
import { strings } from '../../../strings/english';
import { Captions } from '../shared/Captions';
import { Heading } from '../shared/Heading';
import { EndPlanDialog } from './EndPlanDialog';

const words = strings.plans;

interface ChildPlansProps {
  schoolId: string;
  child: { id: string; name: string };
  utcOffsetMinutes: number;
  readOnly: boolean;
}

/** A child's plans for today and later, with the way to add or end one. */
export function ChildPlans({
  schoolId,
  child,
  utcOffsetMinutes,
  readOnly,
}: ChildPlansProps): ReactElement {
  const navigation = useNavigation();
  const { data, error, refetch } = useChildPlans(schoolId, child.id);
  const [ending, setEnding] = useState<Plan>();
  const givesWay = (plan: Plan): boolean =>
    data?.plans.some(
      (other) =>
        other.rank > plan.rank && other.kind !== 'moved' && firstOverlap(plan, other, data.today),
    ) ?? false;

  return (
    <View style={styles.stack}>
      <Heading>{words.title}</Heading>
      {error && !data && (
        <Notice
          tone="warning"
          message={failureMessage(error)}
          action={{ label: strings.common.tryAgain, onPress: () => void refetch() }}
        />
      )}
      {data?.plans.length === 0 && <Text ink="quiet">{words.none}</Text>}
      {data?.plans.map((plan) => (
        <Card flush key={plan.id} testID="plan">
          <ListRow title={describePlan(plan)}>
            <Captions
              lines={[
                words.madeBy(plan.madeBy, dayAndTime(plan.madeAt, utcOffsetMinutes)),
                givesWay(plan) && words.givesWay,
                plan.kind === 'assigned' && words.officeOnly,
              ]}
            />
            {plan.kind !== 'assigned' && (
              <Button
                small
                variant="secondary"
                label={words.end.button}
                disabled={readOnly}
                onPress={() => setEnding(plan)}
                style={styles.end}
              />
            )}
          </ListRow>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="clock"
        label={words.add}
        disabled={readOnly || !data}
        onPress={() =>
          data &&
          navigation.navigate('NewPlan', {
            schoolId,
            childId: child.id,
            name: child.name,
            today: data.today,
            nextDay: data.nextDay,
          })
        }
      />
      {ending && (
        <EndPlanDialog schoolId={schoolId} plan={ending} onClose={() => setEnding(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  end: { alignSelf: 'flex-start', marginTop: space.sm },
});
