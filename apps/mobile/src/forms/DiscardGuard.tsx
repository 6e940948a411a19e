import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmDialog } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { strings } from '../strings';

const words = strings.common;

interface DiscardGuardProps {
  unsent: boolean;
  title: string;
  message: string;
}

/** Asks before the screen is left, by any route, with typed text unsent. */
export function DiscardGuard({ unsent, title, message }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsent, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;

  const discard = (): void => {
    setLeaving(undefined);
    navigation.dispatch(leaving);
  };

  return (
    <ConfirmDialog
      danger
      title={title}
      message={message}
      confirm={{ label: words.discard, onPress: discard }}
      cancel={{ label: words.keepWriting, onPress: () => setLeaving(undefined) }}
    />
  );
}
