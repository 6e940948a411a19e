import type { ReactElement, ReactNode } from 'react';
import { PressDown, type PressDownProps } from './motion';
import { swallowSecondTap } from './TapGuard';

export interface TouchableProps extends Omit<PressDownProps, 'children'> {
  /** For a button that is meant to be tapped in quick succession, such as a stepper's arrow. */
  repeatable?: boolean;
  children: ReactNode;
}

/** Shows that it is pressed. As a button it takes a double tap for one tap. */
export function Touchable({
  role = 'button',
  repeatable,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <PressDown
      role={role}
      onPress={(event) => {
        if (role === 'button' && !repeatable) swallowSecondTap();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}
