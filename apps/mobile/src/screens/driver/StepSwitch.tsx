import { gaps } from '@school-transport/rules';
import type { MarkKind, Student } from '@school-transport/types';
import { Button, Segments, Sheet, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { NameList } from './NameList';
import { useBoard, type OpenBoard } from './use-board';

const { steps, dropOffCheck: words } = strings.driver;

const STEPS = [
  { value: 'boarded', label: steps.boarded, icon: 'bus' },
  { value: 'dropped', label: steps.dropped, icon: 'dropOff' },
] as const;

function leftAtSchool({ board, view }: OpenBoard): Student[] {
  const rodeIn = new Set(board.rodeInIds);
  const { neverMarked } = gaps('from_school', board.students, view.children);
  return neverMarked.filter(({ id }) => rodeIn.has(id));
}

interface StepSwitchProps {
  step: MarkKind;
  onChange: (step: MarkKind) => void;
}

export function StepSwitch({ step, onChange }: StepSwitchProps): ReactElement {
  const [checking, setChecking] = useState(false);
  const anyLeft = useBoard((state) => leftAtSchool(state).length > 0);

  function answer(next: MarkKind): void {
    setChecking(false);
    onChange(next);
  }

  function choose(next: MarkKind): void {
    if (step === 'boarded' && next === 'dropped' && anyLeft) setChecking(true);
    else onChange(next);
  }

  return (
    <View style={styles.place}>
      <Segments
        label={strings.driver.list.stepSwitch}
        options={STEPS}
        value={step}
        onChange={choose}
      />
      {checking && <DropOffCheck onAnswer={answer} />}
    </View>
  );
}

function DropOffCheck({ onAnswer }: { onAnswer: (step: MarkKind) => void }): ReactElement {
  const students = useBoard(leftAtSchool);
  const keepBoarding = (): void => onAnswer('boarded');
  return (
    <Sheet
      visible
      title={words.title}
      closeLabel={strings.common.close}
      onClose={keepBoarding}
      footer={
        <>
          <Button label={words.keepBoarding} onPress={keepBoarding} />
          <Button label={words.goOn} variant="secondary" onPress={() => onAnswer('dropped')} />
        </>
      }
    >
      <NameList title={words.names} tone="warning" students={students} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.sm, paddingBottom: space.xs },
});
