import { Announced, Button, EmptyState, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { strings } from '../../../strings';
import { useShowDialog } from '../dialogs/dialog-context';
import { useBoard } from '../use-board';

const words = strings.driver.list;

export function NoRows({ typed }: { typed: string }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
    >
      {typed ? <NoMatch typed={typed} /> : <Nobody />}
    </ScrollView>
  );
}

/** It has no picture, so that its button fits above the keyboard. */
function NoMatch({ typed }: { typed: string }): ReactElement {
  return (
    <>
      <Announced role="status" message={words.noMatch}>
        <Text variant="heading" centered>
          {words.noMatch}
        </Text>
      </Announced>
      <AddTypedGuest typed={typed} />
    </>
  );
}

export function AddTypedGuest({ typed }: { typed: string }): ReactElement {
  const show = useShowDialog();
  return (
    <Button
      variant="secondary"
      icon="guest"
      label={strings.driver.guest.addTyped}
      onPress={() => show({ name: 'guest', typed })}
    />
  );
}

function Nobody(): ReactElement {
  return useBoard(({ board }) => board.students.length === 0) ? (
    <EmptyState icon="child" title={words.noChildren} message={words.noChildrenHelp} />
  ) : (
    <EmptyState icon="done" tone="done" title={words.noneRemaining} />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, gap: space.md, padding: space.lg } });
