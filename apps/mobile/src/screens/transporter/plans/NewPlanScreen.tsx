import { hasCode, useAddPlan } from '@school-transport/api-client';
import { planReasonSchema, type PlanRequest } from '@school-transport/types';
import {
  Button,
  CheckRow,
  Chips,
  Column,
  Notice,
  Screen,
  Sheet,
  Text,
  useToast,
} from '@school-transport/ui';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { useServerForm } from '../../../forms/use-server-form';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { useRequestIds } from '../correcting/requests';
import { Heading } from '../shared/Heading';
import { planFormSchema, requestOf, type PlanForm } from './plan-form';
import { PlanDays } from './PlanDays';
import { WarningSheet } from './WarningSheet';

const { form: words, overlap: overlapWords } = strings.plans;
const { direction: directionWords, explanation } = strings.common;

export function NewPlanScreen({ route, navigation }: ScreenProps<'NewPlan'>): ReactElement {
  const { schoolId, childId, name, today, nextDay } = route.params;
  const { mutateAsync, data: saved } = useAddPlan(schoolId, childId);
  const { withId } = useRequestIds();
  const toast = useToast();
  const [overlap, setOverlap] = useState<string>();
  const onOverlap = useRef<PlanRequest['onOverlap']>(undefined);

  async function send(values: PlanForm): Promise<void> {
    try {
      const { warnings } = await mutateAsync(
        withId({ ...requestOf(values), onOverlap: onOverlap.current }),
      );
      if (warnings.length > 0) return;
      toast(words.saved);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (!hasCode(error, 'plan_overlaps')) throw error;
      setOverlap((error as Error).message);
    }
  }

  const form = useServerForm<PlanForm>({
    schema: planFormSchema,
    defaultValues: {
      reason: null,
      repeat: 'span',
      from: nextDay,
      to: null,
      days: [],
      direction: null,
    },
    send,
    doubt: strings.transporter.correcting.maybeSaved,
  });
  const values = useWatch({ control: form.control }) as PlanForm;
  const { errors } = form.formState;

  function change(changed: Partial<PlanForm>): void {
    onOverlap.current = undefined;
    form.reset({ ...values, ...changed });
  }

  function choose(stands: PlanRequest['onOverlap']): void {
    onOverlap.current = stands;
    setOverlap(undefined);
    form.submit();
  }

  const refusal = errors.reason?.message ?? errors.days?.message ?? form.refusal;
  return (
    <Screen
      title={strings.plans.add}
      subtitle={name}
      back={useBack()}
      footer={<SubmitFooter form={{ ...form, refusal }} label={words.save} />}
    >
      <Column role="radiogroup" aria-label={words.what}>
        {planReasonSchema.options.map((reason) => (
          <CheckRow
            radio
            key={reason}
            label={explanation[reason]}
            checked={values.reason === reason}
            onChange={() => change({ reason })}
          />
        ))}
      </Column>
      <Column>
        <Heading>{words.when}</Heading>
        <PlanDays today={today} values={values} onChange={change} />
      </Column>
      {values.reason === 'absent' && (
        <Chips
          label={words.rides}
          chips={([null, 'to_school', 'from_school'] as const).map((direction) => ({
            label: direction ? directionWords[direction] : words.bothWays,
            selected: values.direction === direction,
            onChange: () => change({ direction }),
          }))}
        />
      )}
      {overlap && (
        <Sheet
          title={overlapWords.title}
          onClose={() => setOverlap(undefined)}
          footer={
            <>
              <Button label={overlapWords.new} onPress={() => choose('new')} />
              <Button variant="secondary" label={overlapWords.old} onPress={() => choose('old')} />
            </>
          }
        >
          <Notice tone="warning" message={overlap} />
          <Text>{overlapWords.help}</Text>
        </Sheet>
      )}
      {saved && saved.warnings.length > 0 && (
        <WarningSheet warnings={saved.warnings} onClose={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
