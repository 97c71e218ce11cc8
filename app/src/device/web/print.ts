import type { DialogOutcome, NamedFile } from '../device';
import { drawPages } from './pdf-pages';

const SHEETS_ID = 'print-sheets';
const CSS_PIXELS_PER_POINT = 96 / 72;

const SHEETS_ALONE = `
  #${SHEETS_ID} { display: none }
  @media print {
    html, body { height: auto; overflow: visible; background: white; color-scheme: light }
    body > :not(#${SHEETS_ID}) { display: none !important }
    #${SHEETS_ID} { display: block }
    #${SHEETS_ID} img + img { break-before: page }
  }`;

/**
 * Layout rounds an image to whole CSS pixels, and at 203 dpi even that 0.2% spoils the barcode.
 * A transform is not rounded.
 */
function exactSize(widthInPoints: number, heightInPoints: number): string {
  const width = widthInPoints * CSS_PIXELS_PER_POINT;
  const height = heightInPoints * CSS_PIXELS_PER_POINT;
  const [across, down] = [Math.floor(width), Math.floor(height)];
  const stretch = `transform: scale(${width / across}, ${height / down}); transform-origin: 0 0`;
  return `width: ${across}px; height: ${down}px; ${stretch}`;
}

async function drawSheets(pdf: NamedFile): Promise<HTMLElement> {
  const sheets = Object.assign(document.createElement('div'), { id: SHEETS_ID });
  const style = sheets.appendChild(document.createElement('style'));
  style.append(SHEETS_ALONE);
  for await (const { image, width, height } of drawPages(pdf.bytes)) {
    const page = `page${sheets.childElementCount}`;
    style.append(`@page ${page} { size: ${width}pt ${height}pt; margin: 0 }`);
    image.style.cssText = `page: ${page}; display: block; ${exactSize(width, height)}`;
    sheets.append(image);
  }
  return sheets;
}

/**
 * A phone's dialog reads the sheets after `print` has returned, so they stay until the user is
 * back. Any longer, and the browser's own Print would give a second original.
 */
function removeAtNextInput(sheets: HTMLElement): void {
  for (const input of ['pointerdown', 'keydown']) {
    window.addEventListener(input, () => sheets.remove(), { capture: true, once: true });
  }
}

/**
 * Prints the pages as pictures at their true size, in place of the app: a phone's browser prints
 * the top document even when a frame asks. No browser tells whether its dialog was cancelled.
 */
export async function print(pdf: NamedFile): Promise<DialogOutcome> {
  const sheets = await drawSheets(pdf);
  document.getElementById(SHEETS_ID)?.remove();
  document.body.append(sheets);
  window.print();
  removeAtNextInput(sheets);
  return 'done';
}
