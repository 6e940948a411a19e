import './plural-rules';
import { i18n, type Messages } from '@lingui/core';
import { create } from 'zustand';
import { messages as english } from '../../locales/en.po';
import { ENGLISH, type Language } from './languages';

/** The language that the screens are in just now. */
export const useLanguage = create<Language>(() => ENGLISH);

/** Digits are Latin in every language, as they are in the school's bus numbers and classes. */
export function showLanguage(language: Language, messages: Messages): void {
  i18n.loadAndActivate({
    locale: language.code,
    locales: [`${language.code}-u-nu-latn`],
    messages,
  });
  useLanguage.setState(language, true);
}

export function showEnglish(): void {
  showLanguage(ENGLISH, english);
}

showEnglish();
