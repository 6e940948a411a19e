import { createContext } from 'react';

/** How the screen's language is written. */
export interface Script {
  code: string;
  rightToLeft?: boolean;
  /** Its letters need higher lines than Latin ones. */
  tall?: boolean;
}

export const ScriptContext = createContext<Script>({ code: 'en' });
