import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScriptContext } from '../theme/script';
import type { ScriptRootProps } from './ScriptRoot';

/** react-native-web takes `start` and `end` from a view's `dir`. Sheets take the document's. */
export function ScriptRoot({ script, children }: ScriptRootProps): ReactElement {
  const dir = script.rightToLeft ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir, lang: script.code });
  }, [dir, script.code]);
  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      <ScriptContext value={script}>{children}</ScriptContext>
    </View>
  );
}
