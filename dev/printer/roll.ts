import { PNG } from 'pngjs';

export interface Slip {
  /** The whole piece of paper, margins included, at 8 dots a millimetre. */
  png: Buffer;
  height: number;
}

export interface Roll {
  slips: Slip[];
  /** In dots, from the head's first. */
  leftMargin: number;
  /** The length of paper that is left. */
  dotsLeft: number;
  /** One row of dots, top bit leftmost. */
  print(bits: Buffer): void;
  feed(dots: number): void;
  cut(): void;
}

const PAPER_DOTS = 456;
/** The cutter sits 12 mm past the head. */
export const CUTTER_DISTANCE = 96;
// A 58 mm head is centred on the roll. In an 80 mm printer the roll lies at the head's left end.
const HEADS = { 58: { start: 36, dots: 384 }, 80: { start: 24, dots: 576 } };

const blankRow = (): Buffer => Buffer.alloc(PAPER_DOTS, 255);

function picture(rows: Buffer[]): Slip {
  const image = new PNG({ width: PAPER_DOTS, height: rows.length });
  image.data = Buffer.concat(rows);
  const png = PNG.sync.write(image, { inputColorType: 0, inputHasAlpha: false, colorType: 0 });
  return { png, height: rows.length };
}

export function createRoll(paperWidth: 58 | 80): Roll {
  const head = HEADS[paperWidth];
  // From the last cut to the head.
  const rows = Array.from({ length: CUTTER_DISTANCE }, blankRow);
  return {
    slips: [],
    leftMargin: 0,
    dotsLeft: Infinity,
    print(bits) {
      const row = blankRow();
      const dots = Math.min(bits.length * 8, head.dots - this.leftMargin);
      for (let dot = 0; dot < dots; dot++) {
        const isBlack = bits.readUInt8(dot >> 3) & (0x80 >> (dot % 8));
        if (isBlack) row[head.start + this.leftMargin + dot] = 0;
      }
      rows.push(row);
      this.dotsLeft -= 1;
    },
    feed: (dots) => void rows.push(...Array.from({ length: dots }, blankRow)),
    cut() {
      const pastCutter = rows.splice(0, rows.length - CUTTER_DISTANCE);
      if (pastCutter.length > 0) this.slips.push(picture(pastCutter));
    },
  };
}
