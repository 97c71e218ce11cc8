import { a4Pages } from './layout/a4';
import { allowancePages } from './layout/allowance-a4';
import type { Page } from './layout/block';
import { rollPages, slipsOf } from './layout/slips';
import { titleOf, type Content, type Drawing } from './paper';

function pagesOf(content: Content): Iterable<Page> {
  const { form, paper } = content;
  if (form !== 'a4') return rollPages(slipsOf(content));
  return paper.allowance ? allowancePages(paper) : a4Pages(paper);
}

const dateOf = ({ paper }: Content): Date =>
  new Date('printedAt' in paper ? paper.printedAt : (paper.allowance ?? paper.invoice).issuedAt);

/**
 * The file in parts, so that a long one is never held whole. Each format's library takes about
 * 20 MB, and is loaded only when that format is asked for.
 */
export async function* draw(drawing: Drawing): AsyncIterable<Buffer> {
  const { format, paperWidth } = drawing;
  if (format === 'escpos') {
    const { toEscPos } = await import('./output/escpos');
    yield* toEscPos(slipsOf(drawing), paperWidth);
  } else if (format === 'png') {
    const { toPng } = await import('./output/png');
    // A picture is one piece of paper.
    yield await toPng(slipsOf(drawing)[0] ?? []);
  } else {
    const { toPdf } = await import('./output/pdf');
    yield* toPdf(pagesOf(drawing), titleOf(drawing), dateOf(drawing));
  }
}
