import { gaps } from '@school-transport/rules';
import type { MarkKind, Student } from '@school-transport/types';
import { Button, ConfirmDialog, Notice, Segments, Sheet, space } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { NameList } from './NameList';
import { openChoices, useFeedback } from './taps/feedback.store';
import { useBoard, type OpenBoard } from './use-board';

const { steps, dropOffCheck: words, hints } = strings.driver;

function leftAtSchool({ board, view }: OpenBoard): Student[] {
  const rodeIn = new Set(board.rodeInIds);
  const { neverMarked } = gaps('from_school', board.students, view.children);
  return neverMarked.filter(({ id }) => rodeIn.has(id));
}

function withdrawOffer(): void {
  useFeedback.setState({ offeringDropOff: false });
}

interface StepSwitchProps {
  step: MarkKind;
  /** Hides the switch while the keyboard is open. Its dialogs still show. */
  hidden: boolean;
  onChange: (step: MarkKind) => void;
}

export function StepSwitch({ step, hidden, onChange }: StepSwitchProps): ReactElement {
  const [checking, setChecking] = useState(false);
  const offering = useFeedback(({ offeringDropOff }) => offeringDropOff);
  const anyLeft = useBoard((state) => leftAtSchool(state).length > 0);

  function answer(next: MarkKind): void {
    setChecking(false);
    withdrawOffer();
    onChange(next);
  }

  function choose(next: MarkKind): void {
    if (step === 'boarded' && next === 'dropped' && anyLeft) setChecking(true);
    else onChange(next);
  }

  return (
    <View style={!hidden && styles.place}>
      {!hidden && (
        <Segments
          label={strings.driver.list.stepSwitch}
          options={[
            { value: 'boarded', label: steps.boarded, icon: 'bus' },
            { value: 'dropped', label: steps.dropped, icon: 'dropOff' },
          ]}
          value={step}
          onChange={choose}
        />
      )}
      {checking && <DropOffCheck onAnswer={answer} />}
      {offering && (
        <ConfirmDialog
          title={hints.dropOffBegun}
          message={words.begun}
          confirm={{ label: words.goOn, onPress: () => answer('dropped') }}
          cancel={{
            label: words.keepBoarding,
            onPress: withdrawOffer,
          }}
        />
      )}
    </View>
  );
}

function DropOffCheck({ onAnswer }: { onAnswer: (step: MarkKind) => void }): ReactElement {
  const students = useBoard(leftAtSchool);
  const settled = students.length === 0;
  const keepBoarding = (): void => onAnswer('boarded');
  return (
    <Sheet
      title={words.title}
      onClose={keepBoarding}
      footer={
        <>
          <Button
            label={words.keepBoarding}
            variant={settled ? 'secondary' : 'primary'}
            onPress={keepBoarding}
          />
          <Button
            label={words.goOn}
            variant={settled ? 'primary' : 'secondary'}
            onPress={() => onAnswer('dropped')}
          />
        </>
      }
    >
      {settled && <Notice tone="done" message={words.settled} />}
      <NameList title={words.names} tone="warning" students={students} onChoose={openChoices} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: space.sm } });
