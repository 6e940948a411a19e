import { strings } from '../../../strings/english';

/** The field for an authenticator's code. It has no length limit, so "123 456" can be pasted. */
export const oneTimeCodeField = {
  name: 'code',
  label: strings.account.twoFactor.code,
  hint: strings.entry.signIn.codeHint,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  enterKeyHint: 'done',
} as const;
