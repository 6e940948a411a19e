/**
 * Where a spreadsheet could start a cell, and the formula that it would then run. Excel splits on
 * semicolons in much of the world, even inside a value that commas and quotation marks set apart.
 */
const START = '(^|;)';
const FORMULA = `(?=['"\\s]*[=+\\-@＝＋－＠])`;
const UNGUARDED = new RegExp(START + FORMULA, 'g');
const GUARDED = new RegExp(`${START}'${FORMULA}`, 'g');

/** An apostrophe in front keeps the text from running as a formula. */
export function toSpreadsheetCell(text: string): string {
  return text.replace(UNGUARDED, "$1'");
}

export function fromSpreadsheetCell(cell: string): string {
  return cell.includes("'") ? cell.replace(GUARDED, '$1') : cell;
}
