/** Control characters move the cursor or recolour a terminal, and direction marks reorder it. */
export const UNPRINTABLE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Anyone's text, safe to show on one line of a terminal or in a spreadsheet's cell. */
export function printable(text: string): string {
  return text.replace(UNPRINTABLE, ' ');
}
