import { addDays, WEEKDAYS } from '@school-transport/rules';
import { Button, Card, Chips, ListRow, Segments, Sheet } from '@school-transport/ui';
import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { dayName } from '../../../services/school-time';
import { strings } from '../../../strings/english';
import type { PlanForm } from './plan-form';

const words = strings.plans.form;

/** About a term. The office can plan further ahead. */
const DAYS_OFFERED = 98;
const DAYS_AT_HAND = 6;

function daysFrom(first: string, length: number): string[] {
  return Array.from({ length }, (_, day) => addDays(first, day));
}

interface PlanDaysProps {
  today: string;
  values: PlanForm;
  onChange: (change: Partial<PlanForm>) => void;
}

/** The days of a plan: some in a row, or the same weekdays every week. */
export function PlanDays({ today, values, onChange }: PlanDaysProps): ReactElement {
  const { repeat, from, to, days } = values;
  const [picking, setPicking] = useState<'firstDay' | 'lastDay'>();
  const nameOf = (day: string): string => (day === today ? words.today : dayName(day));
  const isWeekly = repeat === 'weekly';
  const lastDay = to ?? (isWeekly ? null : from);
  const atHand = isWeekly ? [null] : daysFrom(from, DAYS_AT_HAND);
  const lastDays = uniq([...atHand, lastDay]);

  function pick(day: string): void {
    onChange(picking === 'lastDay' ? { to: day } : { from: day, to: to && to >= day ? to : null });
    setPicking(undefined);
  }

  return (
    <>
      <Segments
        label={words.when}
        value={repeat}
        options={(['span', 'weekly'] as const).map((value) => ({
          value,
          label: words.repeat[value],
        }))}
        onChange={(value) => onChange({ repeat: value, to: null })}
      />
      {isWeekly && (
        <Chips
          label={words.weekdays}
          chips={WEEKDAYS.map((day) => ({
            label: words.weekday[day],
            selected: days.includes(day),
            onChange: (on) =>
              onChange({ days: on ? [...days, day] : days.filter((it) => it !== day) }),
          }))}
        />
      )}
      <Card flush>
        <ListRow
          title={words.firstDay}
          subtitle={nameOf(from)}
          onPress={() => setPicking('firstDay')}
        />
      </Card>
      <Chips
        label={words.lastDay}
        chips={lastDays.map((day) => ({
          label: day ? nameOf(day) : words.noEnd,
          selected: day === lastDay,
          onChange: () => onChange({ to: day }),
        }))}
      />
      <Button small variant="quiet" label={words.later} onPress={() => setPicking('lastDay')} />
      {picking && (
        <Sheet flush title={words[picking]} onClose={() => setPicking(undefined)}>
          {daysFrom(picking === 'lastDay' ? from : today, DAYS_OFFERED).map((day) => (
            <ListRow divided key={day} title={nameOf(day)} onPress={() => pick(day)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
