import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { DOTS_PER_MM, type Box, type Page, type Text } from '../layout/block';
import type { Face } from '../layout/fonts';
import { createPdfFont, type PdfFont } from './pdf-font';

const POINTS_PER_DOT = 72 / 25.4 / DOTS_PER_MM;

type FontOf = (face: Face) => PdfFont;

function textOperators({ glyphs, size, x, baseline }: Text, top: number, fontOf: FontOf): string {
  const runs: { face: Face; codes: string }[] = [];
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    const code = fontOf(glyph.face).codeOf(glyph);
    if (run?.face === glyph.face) run.codes += code;
    else runs.push({ face: glyph.face, codes: code });
  }
  const shown = runs.map(({ face, codes }) => `/${face.name} ${size} Tf (${codes}) Tj`);
  // The page's y axis points down, so the text's is turned back.
  return `BT 1 0 0 -1 ${x} ${top + baseline} Tm ${shown.join(' ')} ET`;
}

function boxOperators(boxes: Box[], top: number): string[] {
  const { bars = [], rows } = Object.groupBy(boxes, (box) =>
    box.height > box.width ? 'bars' : 'rows',
  );
  const rectangle = ({ x, y, width, height }: Box): string =>
    `${x} ${top + y} ${width} ${height} re`;
  // A bar that is filled alone gets snapped to whole dots; in a shared path, a printer's rasteriser
  // may widen it into its neighbours. A QR code's rows share one, so that no seams show between them.
  const paths = [...bars.map((bar) => [bar]), ...(rows ? [rows] : [])];
  return paths.map((path) => `${path.map(rectangle).join(' ')} f`);
}

function contentOf({ blocks, top }: Page, fontOf: FontOf): string {
  const operators: string[] = [];
  for (const { texts, boxes, height } of blocks) {
    for (const text of texts) operators.push(textOperators(text, top, fontOf));
    if (boxes.length > 0) operators.push(...boxOperators(boxes, top));
    top += height;
  }
  return operators.join('\n');
}

export async function* toPdf(
  pages: Iterable<Page>,
  title: string,
  date: Date,
): AsyncIterable<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: '',
    lang: 'zh-TW',
    info: { Title: title, CreationDate: date },
  });
  const fonts = new Map<Face, PdfFont>();
  function addFont(face: Face): PdfFont {
    const font = createPdfFont(pdf, face);
    fonts.set(face, font);
    return font;
  }

  for (const page of pages) {
    pdf.addPage({ size: [page.width * POINTS_PER_DOT, page.height * POINTS_PER_DOT], margin: 0 });
    pdf.scale(POINTS_PER_DOT).translate(page.left, 0);
    pdf.addContent(contentOf(page, (face) => fonts.get(face) ?? addFont(face)));
    for (const [{ name }, { dictionary }] of fonts)
      Object.assign(pdf.page.fonts, { [name]: dictionary });
    yield pdf.read() as Buffer;
    // Other drawings get their turn, and zlib frees the memory that it packed the page with.
    await setImmediate();
  }
  for (const font of fonts.values()) font.embed();
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
