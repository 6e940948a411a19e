import { useEndPlan } from '@school-transport/api-client';
import { describePlan } from '@school-transport/rules';
import type { Plan, PlanWarnings } from '@school-transport/types';
import { ConfirmDialog, Notice, useToast } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { unsavedMessage } from '../correcting/requests';
import { WarningSheet } from './WarningSheet';

const words = strings.plans.end;

interface EndPlanDialogProps {
  schoolId: string;
  plan: Plan;
  onClose: () => void;
}

export function EndPlanDialog({ schoolId, plan, onClose }: EndPlanDialogProps): ReactElement {
  const { mutate, isPending, error, data } = useEndPlan(schoolId);
  const toast = useToast();

  function onSuccess({ warnings }: PlanWarnings): void {
    if (warnings.length > 0) return;
    toast(words.done);
    onClose();
  }

  if (data?.warnings.length) return <WarningSheet warnings={data.warnings} onClose={onClose} />;
  return (
    <ConfirmDialog
      title={words.title}
      message={words.message(describePlan(plan))}
      confirm={{
        label: words.confirm,
        busy: isPending,
        onPress: () => mutate(plan.id, { onSuccess }),
      }}
      cancel={{ label: strings.common.cancel, onPress: onClose }}
    >
      {error && <Notice tone="danger" message={unsavedMessage(error)} />}
    </ConfirmDialog>
  );
}
