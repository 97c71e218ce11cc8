import type { DialogOutcome, NamedFile } from '../device';

const FRAME_ID = 'print-frame';
const CSS_PIXELS_PER_POINT = 96 / 72;

/** The frame stays until the next print, since a phone's dialog reads it after `print` returns. */
async function emptyFrame(): Promise<Window> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = '<!doctype html><body style="margin: 0">';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  return frame.contentWindow as Window;
}

/**
 * Layout rounds an image to whole CSS pixels, and at 203 dpi even that 0.2% spoils the barcode.
 * A transform is not rounded.
 */
function exactSize(widthInPoints: number, heightInPoints: number): string {
  const width = widthInPoints * CSS_PIXELS_PER_POINT;
  const height = heightInPoints * CSS_PIXELS_PER_POINT;
  const [across, down] = [Math.floor(width), Math.floor(height)];
  const stretch = `scale: ${width / across} ${height / down}; transform-origin: 0 0`;
  return `width: ${across}px; height: ${down}px; ${stretch}`;
}

/**
 * Prints the pages as pictures at their true size, since Android's browser cannot print a framed
 * PDF. No browser tells whether its dialog was cancelled.
 */
export async function print(pdf: NamedFile): Promise<DialogOutcome> {
  const { drawPages } = await import('./pdf-pages');
  const frame = await emptyFrame();
  const { head, body } = frame.document;
  const paperSizes = head.appendChild(document.createElement('style'));
  for await (const { image, width, height } of drawPages(pdf.bytes, frame.document)) {
    const page = `page${body.childElementCount}`;
    paperSizes.append(`@page ${page} { size: ${width}pt ${height}pt; margin: 0 }`);
    image.style.cssText = `page: ${page}; display: block; ${exactSize(width, height)}`;
    body.append(image);
  }
  frame.document.title = pdf.name;
  frame.print();
  return 'done';
}
