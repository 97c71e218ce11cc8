import type { Glyph, Weight } from './fonts';

// Every length in a layout is in the dots of a 203 dpi thermal printer.
export const DOTS_PER_MM = 8;

export const mm = (millimetres: number): number => millimetres * DOTS_PER_MM;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Style {
  size: number;
  weight: Weight;
}

export interface Text {
  glyphs: Glyph[];
  size: number;
  x: number;
  baseline: number;
}

/** A band across the paper. Outputs draw one at a time, so a long strip needs little memory. */
export interface Block {
  height: number;
  texts: Text[];
  boxes: Box[];
}

export interface Page {
  width: number;
  height: number;
  /** Where the first block's corner lies. */
  left: number;
  top: number;
  blocks: Block[];
}

export const STROKE = 2;

export const block = (height: number, texts: Text[] = [], boxes: Box[] = []): Block => ({
  height,
  texts,
  boxes,
});

export const heightOf = (blocks: Block[]): number =>
  blocks.reduce((total, { height }) => total + height, 0);

export const moved = (boxes: Box[], right: number, down: number): Box[] =>
  boxes.map(({ x, y, width, height }) => ({ x: x + right, y: y + down, width, height }));

export const horizontal = (y: number, width: number): Box => ({ x: 0, y, width, height: STROKE });

export const vertical = (x: number, height: number): Box => ({ x, y: 0, width: STROKE, height });
