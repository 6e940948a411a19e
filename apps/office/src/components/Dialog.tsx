import { Card, radii, space, TapGuard, Text, themedStyles } from '@school-transport/ui';
import { createContext, useRef, type ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { closeDialog, useDialog, type OpenDialog } from '../store/dialog.store';

export const DialogContext = createContext<OpenDialog | null>(null);

function Dialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  const styles = useStyles();
  const typed = useRef(false);
  // Once something is typed, only Cancel throws it away.
  const escape = (): void => void (typed.current || closeDialog());
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={escape}>
      <TapGuard>
        <ScrollView style={styles.backdrop} contentContainerStyle={styles.place}>
          <Card style={styles.dialog}>
            <Text variant="title" role="heading">
              {dialog.title}
            </Text>
            <div style={{ display: 'contents' }} onInput={() => (typed.current = true)}>
              <DialogContext value={dialog}>{dialog.content}</DialogContext>
            </div>
          </Card>
        </ScrollView>
      </TapGuard>
    </Modal>
  );
}

/** Shows what `openDialog` was last given. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialog((state) => state.dialog);
  return dialog && <Dialog key={dialog.key} dialog={dialog} />;
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  place: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: 640, padding: space.xl, borderRadius: radii.hero },
}));
