import { space, themedStyles } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** The fixed foot of the board, where a thumb reaches. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().dock}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  dock: {
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
