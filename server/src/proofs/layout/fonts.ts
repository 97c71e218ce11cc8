import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

export interface Face {
  name: string;
  path: string;
  font: Font;
}

export interface Glyph {
  character: string;
  face: Face;
  /** Its number in the face. */
  id: number;
  /** As a share of the text's size. */
  advance: number;
}

// In order of preference. Each file is 6 to 10 MB, so it is opened only once a text needs it.
const REGIONS = ['TC', 'SC', 'JP', 'KR'];
const WEIGHTS = { regular: '400Regular', bold: '700Bold' };
const MISSING = '□';

const { resolve } = createRequire(import.meta.url);
const faces = new Map<string, Face>();
const glyphs = { regular: new Map<number, Glyph>(), bold: new Map<number, Glyph>() };

function openFace(region: string, weight: Weight): Face {
  const name = `NotoSans${region}_${WEIGHTS[weight]}`;
  let face = faces.get(name);
  if (!face) {
    const folder = `@expo-google-fonts/noto-sans-${region.toLowerCase()}/${WEIGHTS[weight]}`;
    const path = resolve(`${folder}/${name}.ttf`);
    face = { name, path, font: create(readFileSync(path)) as Font };
    faces.set(name, face);
  }
  return face;
}

function glyphOf(character: string, weight: Weight): Glyph {
  const codePoint = character.codePointAt(0) ?? 0;
  const known = glyphs[weight].get(codePoint);
  if (known) return known;
  const face = REGIONS.values()
    .map((region) => openFace(region, weight))
    .find(({ font }) => font.hasGlyphForCodePoint(codePoint));
  if (!face) return glyphOf(MISSING, weight);
  const { id, advanceWidth } = face.font.glyphForCodePoint(codePoint);
  const glyph = { character, face, id, advance: advanceWidth / face.font.unitsPerEm };
  glyphs[weight].set(codePoint, glyph);
  return glyph;
}

/** What paper shows for a text: one line, with a box for each character that no font has. */
export function glyphsOf(text: string, weight: Weight): Glyph[] {
  const visible = text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s/g, ' ');
  const run: Glyph[] = [];
  for (const character of visible) run.push(glyphOf(character, weight));
  return run;
}

export const textOf = (run: Glyph[]): string => run.map(({ character }) => character).join('');

export const widthOf = (run: Glyph[], size: number): number =>
  run.reduce((width, { advance }) => width + advance * size, 0);
