import { a4Pages } from './layout/a4';
import { rollPages, slipsOf } from './layout/slips';
import { toEscPos } from './output/escpos';
import { toPdf } from './output/pdf';
import { toPng } from './output/png';
import type { Drawing } from './paper';

export async function draw(drawing: Drawing): Promise<Buffer> {
  const { paper, form, format, paperWidth } = drawing;
  if (format === 'escpos') return toEscPos(slipsOf(drawing), paperWidth);
  // A picture is one piece of paper.
  if (format === 'png') return toPng(slipsOf(drawing)[0]);
  const { number, issuedAt } = paper.allowance ?? paper.invoice;
  const pages = form === 'a4' ? a4Pages(paper) : rollPages(slipsOf(drawing));
  return toPdf(pages, number, new Date(issuedAt));
}
