import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { DOTS_PER_MM, type Box, type Page, type Text } from '../layout/block';
import { glyphsOf, type Face } from '../layout/fonts';

const POINTS_PER_DOT = 72 / 25.4 / DOTS_PER_MM;
// With a list of features, pdfkit shapes a text at once instead of word by word.
const ONE_RUN: PDFKit.Mixins.TextOptions = {
  baseline: 'alphabetic',
  lineBreak: false,
  features: [],
};

interface Run {
  face: Face;
  x: number;
  text: string;
}

/** Splits a text wherever its font changes. */
function runsOf({ text, x, size, weight }: Text): Run[] {
  const runs: Run[] = [];
  for (const { character, face, advance } of glyphsOf(text, weight)) {
    const run = runs.at(-1);
    if (run?.face === face) run.text += character;
    else runs.push({ face, x, text: character });
    x += advance * size;
  }
  return runs;
}

function drawText(pdf: PDFKit.PDFDocument, line: Text, top: number): void {
  for (const { face, x, text } of runsOf(line)) {
    // Parsing a font is most of the cost of a PDF. pdfkit takes a parsed one; its types lag behind.
    pdf.registerFont(face.name, face.font as unknown as Buffer);
    pdf.font(face.name, line.size);
    pdf.text(text, x, top + line.baseline, ONE_RUN);
  }
}

function drawBoxes(pdf: PDFKit.PDFDocument, boxes: Box[], top: number): void {
  const { bars = [], rows } = Object.groupBy(boxes, (box) =>
    box.height > box.width ? 'bars' : 'rows',
  );
  // A bar that is filled alone gets snapped to whole dots; in a shared path, a printer's rasteriser
  // may widen it into its neighbours. A QR code's rows share one, so that no seams show between them.
  for (const path of [...bars.map((bar) => [bar]), ...(rows ? [rows] : [])]) {
    for (const { x, y, width, height } of path) pdf.rect(x, top + y, width, height);
    pdf.fill();
  }
}

export function toPdf(pages: Iterable<Page>, title: string, date: Date): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: '',
    fontLayoutCache: false,
    lang: 'zh-TW',
    info: { Title: title, CreationDate: date },
  });
  for (const page of pages) {
    pdf.addPage({ size: [page.width * POINTS_PER_DOT, page.height * POINTS_PER_DOT], margin: 0 });
    pdf.scale(POINTS_PER_DOT).translate(page.left, 0);
    let top = page.top;
    for (const { texts, boxes, height } of page.blocks) {
      for (const text of texts) drawText(pdf, text, top);
      drawBoxes(pdf, boxes, top);
      top += height;
    }
  }
  pdf.end();
  return buffer(pdf);
}
