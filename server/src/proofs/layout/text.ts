import type { Style, Text } from './block';
import { glyphsOf, textOf, widthOf, type Glyph } from './fonts';

/** The part of a block's width that a text is aligned in. */
export interface Span {
  x: number;
  width: number;
  align: 'left' | 'centre' | 'right';
}

const SLACK_BEFORE = { left: 0, centre: 0.5, right: 1 };
// The middle of a Chinese character lies this far above its baseline.
const MIDDLE = 0.38;

export const regular = (size: number): Style => ({ size, weight: 'regular' });
export const bold = (size: number): Style => ({ size, weight: 'bold' });

export const measure = (text: string, { size, weight }: Style): number =>
  widthOf(glyphsOf(text, weight), size);

/** Shrinks a style until the text fits on one line. */
export const fitted = (text: string, style: Style, width: number): Style => ({
  ...style,
  size: style.size * Math.min(1, width / measure(text, style)),
});

/** One line of text, halfway down a block of the given height. */
export function place(text: string, { size, weight }: Style, span: Span, height: number): Text {
  const glyphs = glyphsOf(text, weight);
  return {
    glyphs,
    size,
    x: Math.round(span.x + (span.width - widthOf(glyphs, size)) * SLACK_BEFORE[span.align]),
    baseline: Math.round(height / 2 + size * MIDDLE),
  };
}

// Within a Latin word or a number, after an opening bracket, and before closing punctuation.
const UNBREAKABLE = /^[\p{Script=Latin}\d.,]{2}$|^\p{Ps}|[\p{Pe}，。、；：！？]$/u;

/** How many glyphs stay on a line whose last glyph does not fit. */
function breakOf(line: Glyph[]): number {
  const at = line.findLastIndex(
    (_, index) => index > 0 && !UNBREAKABLE.test(textOf(line.slice(index - 1, index + 1))),
  );
  return at > 0 ? at : line.length - 1;
}

/** Breaks a text into lines, keeping words and their punctuation together where they fit. */
export function wrap(text: string, { size, weight }: Style, width: number): string[] {
  const lines: string[] = [];
  const line: Glyph[] = [];
  let used = 0;
  for (const glyph of glyphsOf(text, weight)) {
    line.push(glyph);
    used += glyph.advance * size;
    while (used > width && line.length > 1) {
      lines.push(textOf(line.splice(0, breakOf(line))).trim());
      used = widthOf(line, size);
    }
  }
  return [...lines, textOf(line).trim()];
}
