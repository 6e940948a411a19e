export function saveFile(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Some browsers read the address only once the download has begun.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

const PRINTOUT_ID = 'printout';

export function discardPrintout(): void {
  document.getElementById(PRINTOUT_ID)?.remove();
}

/** Opens the browser's print dialog for a whole HTML page, which can run no script. */
export function printPage(html: string): void {
  discardPrintout();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINTOUT_ID, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  // A frame that is not laid out prints blank in some browsers.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
