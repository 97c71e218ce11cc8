import type { Line } from '@einvoice/core/api/invoice';
import { formatNumber } from '@einvoice/core/text';
import { block, horizontal, mm, STROKE, vertical, type Block, type Style } from './block';
import { bold, fitted, measure, place, regular, wrap, type Span } from './text';
import { quantityWithUnit } from './wording';

// The parts that every slip on the 57 mm roll is made of.

export const ROLL_WIDTH = mm(57);
/** What the head of a 58 mm printer reaches. */
export const PRINT_WIDTH = mm(48);
export const MARGIN = (ROLL_WIDTH - PRINT_WIDTH) / 2;
/** The paper between a printer's cutter and its head, with which every slip begins. */
export const LEADER = mm(12);

/** One piece of paper, from below its leader to the cut. */
export type Slip = Iterable<Block>;

const BODY = regular(24);
const LINE_HEIGHT = 28;
const TAX_MARKS = { taxable: 'TX', zero: 'TZ', exempt: '免稅' };

const across = (align: Span['align']): Span => ({ x: 0, width: PRINT_WIDTH, align });

export const heading = (text: string, style: Style, height: number): Block =>
  block(height, [place(text, fitted(text, style, PRINT_WIDTH), across('centre'), height)]);

export const paragraph = (text: string, align: Span['align'] = 'left'): Block[] =>
  wrap(text, BODY, PRINT_WIDTH).map((line) =>
    block(LINE_HEIGHT, [place(line, BODY, across(align), LINE_HEIGHT)]),
  );

/** Two texts at the ends of one line, or on lines of their own when they would meet. */
export function pair(left: string, right: string, style = BODY): Block[] {
  if (measure(`${left}  ${right}`, style) > PRINT_WIDTH) {
    return [...paragraph(left), ...paragraph(right, 'right')];
  }
  return [
    block(LINE_HEIGHT, [
      place(left, style, across('left'), LINE_HEIGHT),
      place(right, style, across('right'), LINE_HEIGHT),
    ]),
  ];
}

export const rule = (): Block => block(14, [], [horizontal(6, PRINT_WIDTH)]);

export const tail = (): Block => block(mm(5));

export function* itemTable(lines: Line[], amountLabel: string): Slip {
  yield rule();
  yield* pair('品名／數量 × 單價', amountLabel);
  yield rule();
  for (const { description, quantity, unit, unitPrice, amount, taxType } of lines) {
    yield* paragraph(description);
    yield* pair(
      `    ${quantityWithUnit({ quantity, unit })} × ${formatNumber(unitPrice)}`,
      `${formatNumber(amount)} ${TAX_MARKS[taxType]}`,
    );
  }
  yield rule();
}

/** The marks in a frame of their own, so that they cover nothing. */
export function markFrame(marks: string[]): Block[] {
  if (marks.length === 0) return [];
  const height = 46;
  const text = marks.join('・');
  const frame = [
    horizontal(0, PRINT_WIDTH),
    horizontal(height - STROKE, PRINT_WIDTH),
    vertical(0, height),
    vertical(PRINT_WIDTH - STROKE, height),
  ];
  return [{ ...heading(text, fitted(text, bold(34), PRINT_WIDTH - mm(2)), height), boxes: frame }];
}
