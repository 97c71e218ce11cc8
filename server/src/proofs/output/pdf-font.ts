import type { Face, Glyph } from '../layout/fonts';

// pdfkit's own text() shapes each line three times, which takes minutes over a long invoice, and
// kerns what the layout has already placed. So glyphs go onto the page as they are, by their codes.

/** The glyphs of one face that a document uses. */
export interface PdfFont {
  dictionary: PDFKit.PDFKitReference;
  /** The glyph's two bytes, as they stand in a PDF string. */
  codeOf(glyph: Glyph): string;
  /** Writes the font, once every page has been drawn. */
  embed(): void;
}

const UNITS_PER_EM = 1000;
const SYMBOLIC = 4;

const hex = (unit: number): string => unit.toString(16).padStart(4, '0');
const utf16 = (text: string): string => Buffer.from(text, 'utf16le').swap16().toString('hex');

const escaped = (code: number): string =>
  String.fromCharCode(code >> 8, code & 0xff)
    .replace(/[()\\]/g, '\\$&')
    .replaceAll('\r', '\\r');

/** By this a viewer searches and copies the text. */
const unicodeMap = (glyphs: Map<number, Glyph>): string =>
  [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...Array.from(
      glyphs,
      ([code, { character }]) => `1 beginbfchar <${hex(code)}> <${utf16(character)}> endbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');

export function createPdfFont(pdf: PDFKit.PDFDocument, { font }: Face): PdfFont {
  const name = `SUBSET+${font.postscriptName}`;
  const subset = font.createSubset();
  const glyphs = new Map<number, Glyph>();
  const codes = new Map<Glyph, string>();
  const widths: (number | number[])[] = [];
  const scaled = (length: number): number => (length * UNITS_PER_EM) / font.unitsPerEm;

  const outlines = pdf.ref({});
  const unicode = pdf.ref({});
  // Packing these is slow for the little that it saves.
  outlines.compress = unicode.compress = false;
  const descriptor = pdf.ref({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC,
    FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY].map(scaled),
    ItalicAngle: 0,
    Ascent: scaled(font.ascent),
    Descent: scaled(font.descent),
    CapHeight: scaled(font.capHeight),
    StemV: 0,
    FontFile2: outlines,
  });
  const descendant = pdf.ref({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    // To pdfkit, a plain string is a name, and a String object is a string.
    CIDSystemInfo: {
      Registry: new String('Adobe'),
      Ordering: new String('Identity'),
      Supplement: 0,
    },
    CIDToGIDMap: 'Identity',
    FontDescriptor: descriptor,
    W: widths,
  });
  const dictionary = pdf.ref({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [descendant],
    ToUnicode: unicode,
  });

  function include(glyph: Glyph): string {
    const code = subset.includeGlyph(glyph.id);
    glyphs.set(code, glyph);
    codes.set(glyph, escaped(code));
    return escaped(code);
  }

  return {
    dictionary,
    codeOf: (glyph) => codes.get(glyph) ?? include(glyph),
    embed() {
      for (const [code, { advance }] of glyphs) widths.push(code, [advance * UNITS_PER_EM]);
      outlines.end(subset.encode());
      unicode.end(unicodeMap(glyphs));
      for (const part of [descriptor, descendant, dictionary]) part.end(undefined);
    },
  };
}
