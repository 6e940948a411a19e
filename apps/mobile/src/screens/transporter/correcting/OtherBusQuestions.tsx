import type { FlagDetail } from '@school-transport/types';
import { CheckRow, FilterChip, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';
import type { AnswerForm } from './answer-form';

const words = strings.transporter.correcting;

interface OtherBusQuestionsProps {
  form: AnswerForm;
  flag: FlagDetail;
}

/** Which bus took a child and, on the way home, whether it has dropped them. */
export function OtherBusQuestions({ form, flag }: OtherBusQuestionsProps): ReactElement {
  const { control } = form;
  const rules = { deps: 'finding' } as const;
  const { field: bus } = useController({ control, name: 'otherBusId', rules });
  const { field: dropped } = useController({ control, name: 'dropped', rules });
  return (
    <View style={styles.questions}>
      <Text variant="strong">{flag.otherBuses.length > 0 ? words.whichBus : words.noOtherBus}</Text>
      <View role="group" aria-label={words.whichBus} style={styles.buses}>
        {flag.otherBuses.map(({ id, number }) => (
          <FilterChip
            key={id}
            label={strings.common.busName(number)}
            selected={bus.value === id}
            onChange={(on) => bus.onChange(on ? id : null)}
          />
        ))}
      </View>
      {flag.direction === 'from_school' && (
        <View role="radiogroup" aria-label={words.wasDropped} style={styles.stack}>
          <Text variant="strong">{words.wasDropped}</Text>
          {[true, false].map((answer) => (
            <CheckRow
              key={String(answer)}
              radio
              label={answer ? words.droppedYes : words.droppedNo}
              checked={dropped.value === answer}
              onChange={() => dropped.onChange(answer)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  questions: { gap: space.sm, paddingStart: space.lg, paddingBottom: space.md },
  stack: { gap: space.sm },
  buses: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
