import type { Line } from '@einvoice/core/api/invoice';
import bwipjs from 'bwip-js/node';
import QRCode from 'qrcode';
import type { Box } from '../layout/block';
import { qrTexts, SMALLEST_QR_BYTES } from './qr-text';

/** A code in whole dots, with its corner at the origin. */
interface Figure {
  width: number;
  boxes: Box[];
}

/** Bars of one dot and three: the next size up is wider than the paper. */
export function code39(text: string, height: number): Figure {
  const [symbol] = bwipjs.raw('code39', text, {});
  if (!symbol || !('sbs' in symbol)) throw new Error('Code 39 gave no bars');
  const figure: Figure = { width: 0, boxes: [] };
  for (const [index, width] of symbol.sbs.entries()) {
    if (index % 2 === 0) figure.boxes.push({ x: figure.width, y: 0, width, height });
    figure.width += width;
  }
  return figure;
}

// Both come to 2 cm at level L. The coarse one scans more easily, and the fine one holds more.
const COARSE = { version: 6, moduleDots: 4, capacity: SMALLEST_QR_BYTES };
const FINE = { version: 9, moduleDots: 3, capacity: 230 };

function qrCode(text: string, { version, moduleDots }: typeof COARSE): Figure {
  const { modules } = QRCode.create([{ mode: 'byte', data: Buffer.from(text) }], {
    version,
    errorCorrectionLevel: 'L',
  });
  const boxes: Box[] = [];
  for (let row = 0; row < modules.size; row++) {
    let run: Box | null = null;
    for (let column = 0; column < modules.size; column++) {
      if (!modules.get(row, column)) {
        run = null;
      } else if (run) {
        run.width += moduleDots;
      } else {
        run = {
          x: column * moduleDots,
          y: row * moduleDots,
          width: moduleDots,
          height: moduleDots,
        };
        boxes.push(run);
      }
    }
  }
  return { width: modules.size * moduleDots, boxes };
}

/** The left and the right code, always of one size. */
export function qrPair(head: string, lines: Line[]): [Figure, Figure] {
  const grade = qrTexts(head, lines, COARSE.capacity).holdsEveryLine ? COARSE : FINE;
  const { left, right } = qrTexts(head, lines, grade.capacity);
  return [qrCode(left, grade), qrCode(right, grade)];
}
