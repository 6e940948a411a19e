import { useNavigation } from '@react-navigation/native';
import { useAddPlan, useEndPlan } from '@school-transport/api-client';
import type { PlanReason, PlanWarnings } from '@school-transport/types';
import { Badge, Button, Caption, Card, Notice, sizes, space, Text } from '@school-transport/ui';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '../../../services/ids';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { unsavedMessage } from '../correcting/requests';
import type { GateRowData } from './use-gate-rows';

const words = strings.plans.gate;

interface GateRowProps {
  child: GateRowData;
  schoolId: string;
  today: string;
  readOnly: boolean;
}

export const GateRow = memo(function GateRow({
  child,
  schoolId,
  today,
  readOnly,
}: GateRowProps): ReactElement {
  const navigation = useNavigation();
  const add = useAddPlan(schoolId, child.id);
  const end = useEndPlan(schoolId);
  const [trouble, setTrouble] = useState<{ message: string; planId?: string }>();
  // A tap whose reply was lost keeps its id, so that a second try makes no second plan.
  const ids = useRef<Partial<Record<PlanReason, string>>>({});
  const { id: childId, name, plan } = child;
  // Once the plan shows, the next tap is a new plan and needs a new id.
  useEffect(() => {
    ids.current = {};
  }, [plan?.id, today]);
  const disabled = readOnly || add.isPending || end.isPending;

  const outcome = {
    onSuccess: ({ warnings }: PlanWarnings) =>
      setTrouble(warnings[0] ? { message: warnings[0] } : undefined),
    onError: (error: unknown) =>
      setTrouble({ message: unsavedMessage(error), planId: plan?.id ?? '' }),
  };

  function say(reason: PlanReason): void {
    const id = (ids.current[reason] ??= newId());
    add.mutate({ id, reason, from: today, onOverlap: 'new' }, outcome);
  }

  function choices(): ReactElement | ReactElement[] {
    const open = (
      <Button
        small
        variant="quiet"
        label={words.open}
        onPress={() => navigation.navigate('Child', { schoolId, childId, name })}
      />
    );
    const beside = (badge: ReactElement, button: ReactElement): ReactElement => (
      <>
        <View style={styles.grow}>{badge}</View>
        {button}
      </>
    );
    if (child.isGone) return beside(<Badge tone="neutral" icon="bus" label={words.gone} />, open);
    if (plan) {
      const label = dotted(words.reason[plan.reason], !plan.isTodayOnly && words.planned);
      const undoing = (
        <Button
          small
          variant="quiet"
          label={words.undo}
          busy={end.isPending}
          disabled={readOnly}
          onPress={() => end.mutate(plan.id, outcome)}
        />
      );
      const icon = plan.reason === 'collected' ? 'adult' : 'school';
      return beside(
        <Badge tone="info" icon={icon} label={label} />,
        plan.isTodayOnly ? undoing : open,
      );
    }
    if (child.hasBusLeft)
      return beside(<Badge tone="warning" icon="warning" label={words.busLeft} />, open);
    return (['collected', 'staying'] as const).map((reason) => (
      <Button
        small
        key={reason}
        variant="secondary"
        label={words.reason[reason]}
        busy={add.isPending && add.variables.reason === reason}
        disabled={disabled}
        onPress={() => say(reason)}
        style={styles.grow}
      />
    ));
  }

  // A failure is hidden once the row shows that the change was made after all.
  const isShown = trouble && (trouble.planId ?? plan?.id ?? '') === (plan?.id ?? '');
  return (
    <Card testID="gate-row" role="group" aria-label={name} style={styles.card}>
      <View>
        <Text variant="strong">{name}</Text>
        <Caption>{dotted(child.classSection, strings.common.busName(child.busNumber))}</Caption>
      </View>
      <View style={styles.choices}>{choices()}</View>
      {isShown && <Notice tone="danger" message={trouble.message} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
