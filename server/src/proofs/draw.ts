import { a4Pages } from './layout/a4';
import { rollPages, slipsOf } from './layout/slips';
import { titleOf, type Drawing } from './paper';

/**
 * The file in parts, so that a long one is never held whole. Each format's library takes about
 * 20 MB, and is loaded only when that format is asked for.
 */
export async function* draw(drawing: Drawing): AsyncIterable<Buffer> {
  const { paper, form, format, paperWidth } = drawing;
  if (format === 'escpos') {
    const { toEscPos } = await import('./output/escpos');
    yield* toEscPos(slipsOf(drawing), paperWidth);
  } else if (format === 'png') {
    const { toPng } = await import('./output/png');
    // A picture is one piece of paper.
    yield await toPng(slipsOf(drawing)[0]);
  } else {
    const { toPdf } = await import('./output/pdf');
    const { issuedAt } = paper.allowance ?? paper.invoice;
    const pages = form === 'a4' ? a4Pages(paper) : rollPages(slipsOf(drawing));
    yield* toPdf(pages, titleOf(paper), new Date(issuedAt));
  }
}
