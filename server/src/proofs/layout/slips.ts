import type { Content, Paper } from '../paper';
import { allowanceSlip } from './allowance';
import { mm, type Block, type Page } from './block';
import { dayCloseSlip } from './day-close';
import { attachedDetail, detailSlip } from './detail';
import { proof } from './proof';
import { LEADER, MARGIN, ROLL_WIDTH, type Slip } from './roll';

// More than a roll holds, and enough for 9,999 lines with names of 32 Chinese characters.
const MAX_STRIP_LENGTH = mm(110_000);
// Viewers draw a page as one picture, and fail on very long ones.
const MAX_PAGE_LENGTH = mm(1000);

function* businessProof(paper: Paper): Slip {
  yield* proof(paper);
  yield* attachedDetail(paper);
}

/** The pieces of roll paper that a drawing comes to. */
export function slipsOf({ paper, form }: Content): Slip[] {
  if (form === 'batch')
    return paper.proofs.flatMap((each) => slipsOf({ form: 'proof', paper: each }));
  if (form === 'day-close') return [dayCloseSlip(paper)];
  if (paper.allowance) return [allowanceSlip(paper)];
  if (form === 'detail') return [detailSlip(paper)];
  if (paper.invoice.type === 'B2B') return [businessProof(paper)];
  return paper.detail ? [proof(paper), detailSlip(paper)] : [proof(paper)];
}

export class StripTooLong extends Error {}

/** Lays a slip out, and gives up as soon as it is too long to draw. */
export function blocksOf(slip: Slip): Block[] {
  let length = 0;
  return Array.from(slip, (block) => {
    length += block.height;
    if (length > MAX_STRIP_LENGTH) throw new StripTooLong();
    return block;
  });
}

const emptyPage = (top: number): Page => ({
  width: ROLL_WIDTH,
  height: top,
  left: MARGIN,
  top,
  blocks: [],
});

/** A page for each slip, as long as the slip. One of over a metre runs on without a gap. */
export function* rollPages(slips: Slip[]): Iterable<Page> {
  for (const slip of slips) {
    let page = emptyPage(LEADER);
    for (const block of slip) {
      if (page.height + block.height > MAX_PAGE_LENGTH) {
        yield page;
        page = emptyPage(0);
      }
      page.blocks.push(block);
      page.height += block.height;
    }
    yield page;
  }
}
