import type { SchoolDriverCodes } from '@school-transport/types';
import escape from 'escape-html';
import QRCode from 'qrcode';
import { STEPS } from './steps';

/** Four codes fit a sheet of A4 or Letter. */
const STYLE = `
  @page { margin: 10mm; }
  body { max-width: 190mm; margin: 0 auto; background: #fff; color: #000; font: 10pt/1.3 system-ui, sans-serif; }
  header { margin: 6mm 0; }
  @media print { header { display: none; } }
  main { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); }
  section { box-sizing: border-box; min-height: 120mm; padding: 3mm 5mm; border: 0.2mm dashed #666;
    text-align: center; overflow-wrap: anywhere; break-inside: avoid; }
  h1 { margin: 0; font-size: 16pt; }
  h2 { margin: 0; font-size: 22pt; line-height: 1.15; }
  p { margin: 0; }
  .steps { display: flex; justify-content: center; gap: 3mm; margin: 1mm 0; }
  .install { flex: 0 1 35mm; }
  .install svg { width: 24mm; margin: 4mm auto 0; }
  .install small { font-weight: bold; }
  .scan { flex: none; width: 46mm; }
  .words { padding: 0.7mm 0; border-top: 0.2mm solid #ccc; font-size: 8pt; text-align: start; }
  .number { font-size: 11pt; font-weight: bold; }
  svg { display: block; }
  small { display: block; font-size: 8pt; }`;

/** Stands beside the bus's code, and is smaller, so that a camera aimed at one misses the other. */
async function installStep(appAddress: string): Promise<string> {
  return `<div class="install">
<p class="number">1</p>
${await QRCode.toString(appAddress, { type: 'svg' })}
<small>${escape(appAddress).replace('//', '//<wbr>')}</small>
</div>`;
}

function stepsIn(
  { lang, dir, open, scan, only }: (typeof STEPS)[number],
  withInstall: boolean,
): string {
  const steps = withInstall ? `<b>1.</b> ${open}<br><b>2.</b> ${scan}` : scan;
  return `<p class="words" lang="${lang}" dir="${dir}">${steps}<br>${only}</p>`;
}

async function card(
  { name, timezone }: SchoolDriverCodes['school'],
  { number, routeName, qr, issuedAt }: SchoolDriverCodes['buses'][number],
  install: string,
): Promise<string> {
  const issued = new Date(issuedAt).toLocaleString('en-GB', {
    timeZone: timezone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return `<section>
<h2>Bus <bdi>${escape(number)}</bdi></h2>
<p>${[routeName, name]
    .filter(Boolean)
    .map((text) => `<bdi>${escape(text)}</bdi>`)
    .join(' · ')}</p>
<div class="steps">${install}<div class="scan">
${install && '<p class="number">2</p>'}
${await QRCode.toString(qr, { type: 'svg' })}
</div></div>
${STEPS.map((steps) => stepsIn(steps, install !== '')).join('\n')}
<small>Issued ${issued}.</small>
</section>`;
}

/**
 * A web page that needs nothing else, with a card to cut out for each bus. `appAddress` is where a
 * driver's phone opens the app; without one, the cards have only the buses' codes.
 */
export async function codesPage(
  { school, buses }: Pick<SchoolDriverCodes, 'school' | 'buses'>,
  appAddress?: string,
): Promise<string> {
  const title = `Driver QR codes: ${escape(school.name)}`;
  const install = appAddress ? await installStep(appAddress) : '';
  const cards = await Promise.all(buses.map((bus) => card(school, bus, install)));
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${STYLE}</style>
<header>
<h1>${title}</h1>
<p>Print this page and cut along the lines. Whoever holds a code can see and mark that bus's children.</p>
</header>
<main>
${cards.join('\n')}
</main>
</html>
`;
}
