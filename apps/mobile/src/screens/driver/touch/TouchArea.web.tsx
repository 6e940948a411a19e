import { useEffect, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { setTarget, watchFingers } from './fingers.web';
import type { TouchAreaProps, TouchFaceProps } from './TouchArea';

export function TouchArea({ target, style, children }: TouchAreaProps): ReactElement {
  return (
    <View ref={(view) => setTarget(view as unknown as HTMLElement | null, target)} style={style}>
      {children}
    </View>
  );
}

export function TouchFace({ target, holdLabel, style, ...view }: TouchFaceProps): ReactElement {
  const { testID, onTap, onHold } = target;
  const inBrowser = {
    onClick: () => void onTap(),
    // As on a phone, a tap leaves the focus where it is: in the search field, say.
    onMouseDown: (event: MouseEvent) => event.preventDefault(),
    onKeyDown(event: KeyboardEvent): void {
      // There are no accessibility actions, so the Delete key stands for the hold.
      if (event.key === 'Delete' && holdLabel) onHold?.();
      // A button makes its own click.
      if (view.role === 'button' || (event.key !== 'Enter' && event.key !== ' ')) return;
      event.preventDefault();
      if (!event.repeat) void onTap();
    },
  };
  return (
    <View tabIndex={0} testID={testID} style={[styles.face, style]} {...inBrowser} {...view} />
  );
}

/** Lets each finger act for itself while the component is mounted. */
export function useFingers(): void {
  useEffect(watchFingers, []);
}

const styles = StyleSheet.create({
  face: {
    // A touch on a label that then goes, such as Waiting, would never be heard to end.
    pointerEvents: 'box-only',
    cursor: 'pointer',
    userSelect: 'none',
    touchAction: 'pan-y',
  } as ViewStyle,
});
