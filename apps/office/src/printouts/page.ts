import escape from 'escape-html';

const STYLE = `
  @page { margin: 12mm; }
  body { margin: 0; color: #000; font: 9pt/1.3 system-ui, sans-serif; print-color-adjust: exact; }
  section + section { break-before: page; }
  h1 { margin: 0; font-size: 16pt; }
  p { margin: 1mm 0 3mm; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 1mm 1.5mm; border: 0.2mm solid #666; text-align: start; white-space: pre-line;
    overflow-wrap: break-word; max-width: 60mm; unicode-bidi: isolate; }
  .track { width: 35mm; height: 1.5mm; background: #ddd; }
  .bar { height: 100%; background: #333; }`;

/** Text, or text over a bar that is filled to this share. */
export type Cell = string | number | { text: string; share: number };

export interface PrintedTable {
  title: string;
  about: string;
  headings: string[];
  rows: Cell[][];
}

function cell(content: Cell): string {
  if (typeof content !== 'object') return `<td>${escape(String(content))}</td>`;
  const width = Math.round(100 * Math.min(1, content.share));
  return `<td>${escape(content.text)}<div class="track"><div class="bar" style="width: ${width}%"></div></div></td>`;
}

function section({ title, about, headings, rows }: PrintedTable): string {
  return `<section><h1>${escape(title)}</h1><p>${escape(about)}</p><table>
<thead><tr>${headings.map((heading) => `<th>${escape(heading)}</th>`).join('')}</tr></thead>
<tbody>${rows.map((row) => `<tr>${row.map(cell).join('')}</tr>`).join('\n')}</tbody>
</table></section>`;
}

/** Each table starts a sheet. It takes no HTML, so whatever it is given prints as text. */
export function tablesPage(title: string, tables: PrintedTable[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>${escape(title)}</title>
<style>${STYLE}</style>
${tables.map(section).join('\n')}
</html>`;
}
