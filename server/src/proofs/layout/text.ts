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
export const place = (text: string, style: Style, span: Span, height: number): Text => ({
  text,
  size: style.size,
  weight: style.weight,
  x: Math.round(span.x + (span.width - measure(text, style)) * SLACK_BEFORE[span.align]),
  baseline: Math.round(height / 2 + style.size * MIDDLE),
});

const isInWord = ({ character }: Glyph): boolean => /[\p{Script=Latin}\d.,]/u.test(character);

/** Breaks a text into lines, keeping Latin words and numbers whole where they fit. */
export function wrap(text: string, { size, weight }: Style, width: number): string[] {
  const lines: string[] = [];
  const line: Glyph[] = [];
  for (const glyph of glyphsOf(text, weight)) {
    while (line.length > 0 && widthOf(line, size) + glyph.advance * size > width) {
      const wordStart = isInWord(glyph) ? line.findLastIndex((other) => !isInWord(other)) + 1 : 0;
      lines.push(textOf(line.splice(0, wordStart || line.length)).trim());
    }
    line.push(glyph);
  }
  return [...lines, textOf(line).trim()];
}
