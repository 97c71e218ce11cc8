import { block, horizontal, STROKE, vertical, type Block } from './block';
import { place, regular, wrap, type Span } from './text';

// Ruled tables for the A4 form. Every row is one line of text high, so a page may end after any.

export const ROW_HEIGHT = 48;
export const CELL_STYLE = regular(28);
const PADDING = 14;

/** Columns side by side, from their widths. */
export function columns(...widths: [number, Span['align']][]): Span[] {
  let edge = 0;
  return widths.map(([width, align]) => {
    edge += width;
    return { x: edge - width + PADDING, width: width - 2 * PADDING, align };
  });
}

/** Wraps each cell in its column, and gives as many rows as the tallest needs. */
export function wrapCells(spans: Span[], cells: string[]): string[][] {
  const wrapped = spans.map(({ width }, index) => wrap(cells[index] ?? '', CELL_STYLE, width));
  const length = Math.max(...wrapped.map((lines) => lines.length));
  return Array.from({ length }, (_, row) => wrapped.map((lines) => lines[row] ?? ''));
}

export const plainRow = (spans: Span[], cells: string[]): Block =>
  block(
    ROW_HEIGHT,
    spans.flatMap((span, index) =>
      cells[index] ? place(cells[index], CELL_STYLE, span, ROW_HEIGHT) : [],
    ),
  );

/** Rows with a line down beside each column, and one above their first `ruledWidth` dots. */
export function ruledRows(spans: Span[], rows: string[][], ruledWidth = 0): Block[] {
  const edges = [0, ...spans.map(({ x, width }) => x + width + PADDING)];
  const boxes = edges.map((x) => vertical(x, rows.length * ROW_HEIGHT));
  if (ruledWidth > 0) boxes.push(horizontal(0, ruledWidth));
  const [first, ...rest] = rows.map((cells) => plainRow(spans, cells));
  return first ? [{ ...first, boxes }, ...rest] : [];
}

export const bottomRule = (width: number): Block =>
  block(STROKE, [], [horizontal(0, width + STROKE)]);
