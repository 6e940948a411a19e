/** What a spreadsheet would take for a formula, with any apostrophes already in front of it. */
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

/** An apostrophe in front keeps the text from running as a formula. */
export function toSpreadsheetCell(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function fromSpreadsheetCell(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
