import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Reads paper with decoders that share no code with the server's renderer.

export interface Picture {
  width: number;
  height: number;
  /** RGBA. */
  data: Uint8Array | Uint8ClampedArray;
}

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

export const pngPicture = (png: Buffer): Picture => PNG.sync.read(png);

async function withPdf(bytes: Buffer, read) {
  const task = getDocument({ data: new Uint8Array(bytes) });
  try {
    return await read(await task.promise);
  } finally {
    await task.destroy();
  }
}

/** The first page. */
export const pdfPicture = (bytes: Buffer, dpi: number): Promise<Picture> =>
  withPdf(bytes, async (pdf) => {
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale: dpi / 72 });
    const size = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
    const { canvas, context } = pdf.canvasFactory.create(...size);
    await page.render({ canvas, viewport }).promise;
    return context.getImageData(0, 0, ...size);
  });

/** Each page's size in millimetres, and its text without white space. */
export const pdfPages = (bytes: Buffer): Promise<{ size: number[]; text: string }[]> =>
  withPdf(bytes, (pdf) =>
    Array.fromAsync({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const { items } = await page.getTextContent();
      return {
        size: page.view.slice(2).map((points) => Number(((points / 72) * 25.4).toFixed(2))),
        text: items.map(({ str }) => str.replace(/\s/g, '')).join(''),
      };
    }),
  );

export const pdfText = async (bytes: Buffer) =>
  (await pdfPages(bytes)).map(({ text }) => text).join('');

const strictUtf8 = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

/** The codes in a picture from left to right, from their bytes rather than the decoder's guess. */
export async function scan(picture: Picture) {
  const read = async (format) =>
    (await readBarcodes(picture, { formats: [format] }))
      .sort((a, b) => a.position.topLeft.x - b.position.topLeft.x)
      .map(({ bytes }) => strictUtf8.decode(bytes));
  // Plain 'QRCode' includes Micro QR, which the reader now and then imagines among a code's modules.
  return { barcodes: await read('Code39'), qrCodes: await read('QRCodeModel2') };
}

/** The stretches of rows that have ink, each with the blank rows above it. */
export function inkBands({ width, height, data }: Picture) {
  const rows = Array.from({ length: height }, (_, y) =>
    data.subarray(y * width * 4, (y + 1) * width * 4).includes(0) ? '#' : ' ',
  );
  return [...rows.join('').matchAll(/( *)(#+)/g)].map(([, blank, ink]) => ({
    gap: blank.length,
    height: ink.length,
  }));
}
