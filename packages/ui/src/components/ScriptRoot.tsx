import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ScriptContext, type Script } from '../theme/script';

export interface ScriptRootProps {
  script: Script;
  children: ReactNode;
}

/**
 * Lays out everything inside it for a script. `I18nManager` would need a restart, and would also
 * mirror `left`, which `TapGuard` measures from the screen's real left.
 */
export function ScriptRoot({ script, children }: ScriptRootProps): ReactElement {
  return (
    <View style={{ flex: 1, direction: script.rightToLeft ? 'rtl' : 'ltr' }}>
      <ScriptContext value={script}>{children}</ScriptContext>
    </View>
  );
}
