import type { Messages } from '@lingui/core';
import { LANGUAGES, type Language } from '../languages/languages';
import { phoneLanguages } from '../languages/phone-languages';
import { showEnglish, showLanguage } from '../languages/shown-language';
import { storage } from '../services/storage';
import { isTransporter, useSession } from './session.state';

const KEY = 'language';

let drivers: { language: Language; messages: Messages } | undefined;

function show(): void {
  if (!drivers || isTransporter(useSession.getState())) showEnglish();
  else showLanguage(drivers.language, drivers.messages);
}

async function load(language: Language): Promise<void> {
  drivers = { language, messages: (await language.load()).messages };
  show();
}

useSession.subscribe((session, before) => {
  if (isTransporter(session) !== isTransporter(before)) show();
});

/** The language last chosen, or else the first of the phone's own that the app has. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await storage.getItem(KEY).catch(() => null);
  const [language] = [chosen, ...phoneLanguages()].flatMap((wanted) =>
    LANGUAGES.filter(({ code }) => code === wanted),
  );
  if (language) await load(language).catch(showEnglish);
}

/** Fails in a browser that has neither a signal nor its offline copy. The choice outlasts Exit. */
export async function chooseLanguage(language: Language): Promise<void> {
  await storage.setItem(KEY, language.code).catch(() => undefined);
  await load(language);
}
