import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmDialog } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { strings } from '../../strings';

const words = strings.feedback.discard;

interface DiscardGuardProps {
  unsent: boolean;
  /** It is on its way, or a try got no answer. */
  maybeSent: boolean;
}

/** Asks before the screen is left, by any route, with a message unsent. */
export function DiscardGuard({ unsent, maybeSent }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));

  function discard(): void {
    setLeaving(undefined);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      visible={leaving !== undefined}
      danger
      title={words.title}
      message={maybeSent ? words.maybeSent : words.unsent}
      confirm={{ label: words.confirm, onPress: discard }}
      cancel={{ label: words.cancel, onPress: () => setLeaving(undefined) }}
    />
  );
}
