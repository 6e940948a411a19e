import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/**
 * Keeps its children above the keyboard; it must start at the top of the window. Android needs the
 * padding as much as iOS does, because an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardSpace(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
