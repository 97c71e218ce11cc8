// Version 4's legacy build is the last for Chrome 109, where tills with Windows 7 or 8 have to stay.
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

export interface PagePicture {
  image: HTMLImageElement;
  /** In points. */
  width: number;
  height: number;
}

/** Two pixels to each of a thermal printer's 8 dots a millimetre, so that no bar is blurred. */
const PIXELS_PER_POINT = (2 * 8 * 25.4) / 72;
/** Safari's limit for one canvas. */
const MAX_PIXELS = 4096 * 4096;

/** With a data address, since Firefox loads an image again to print it. */
async function toImage(canvas: HTMLCanvasElement): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { alt: '', src: canvas.toDataURL() });
  await image.decode();
  return image;
}

async function drawPage(page: PDFPageProxy): Promise<PagePicture> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(PIXELS_PER_POINT, Math.sqrt(MAX_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  await page.render({
    canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D,
    viewport,
    intent: 'print',
  }).promise;
  return { image: await toImage(canvas), width, height };
}

/** Pages come as PNG images, which take a small part of the memory that canvases would. */
export async function* drawPages(pdf: Uint8Array): AsyncGenerator<PagePicture> {
  // pdf.js moves the buffer to its worker, so it gets a copy. The server's policy forbids eval.
  const loading = getDocument({ data: pdf.slice(), isEvalSupported: false });
  try {
    const pages = await loading.promise;
    for (let number = 1; number <= pages.numPages; number++) {
      yield drawPage(await pages.getPage(number));
    }
  } finally {
    await loading.destroy();
  }
}
