import type { NumberRange } from '../api/track';
import { sum } from '../money';
import { BOOKLET, rangeSize } from './track';

export const countNumbers = (ranges: NumberRange[]): number => sum(ranges.map(rangeSize));

/** The same numbers in order, in as few ranges as can hold them. */
export function merge(ranges: NumberRange[]): NumberRange[] {
  const merged: NumberRange[] = [];
  for (const { startNo, endNo } of [...ranges].sort((a, b) => a.startNo - b.startNo)) {
    const last = merged.at(-1);
    if (last && startNo <= last.endNo + 1) last.endNo = Math.max(last.endNo, endNo);
    else if (startNo <= endNo) merged.push({ startNo, endNo });
  }
  return merged;
}

export function subtract(ranges: NumberRange[], others: NumberRange[]): NumberRange[] {
  const cuts = merge(others);
  const left: NumberRange[] = [];
  let next = 0;
  for (const range of merge(ranges)) {
    let { startNo } = range;
    for (let cut = cuts[next]; cut && cut.startNo <= range.endNo; cut = cuts[++next]) {
      if (cut.startNo > startNo) left.push({ startNo, endNo: cut.startNo - 1 });
      startNo = Math.max(startNo, cut.endNo + 1);
      // This cut may reach into the next range too.
      if (cut.endNo > range.endNo) break;
    }
    if (startNo <= range.endNo) left.push({ startNo, endNo: range.endNo });
  }
  return left;
}

const bookletStart = (serial: number): number => serial - (serial % BOOKLET);
const bookletEnd = (serial: number): number => bookletStart(serial) + BOOKLET - 1;

export const wholeBooklets = ({ startNo, endNo }: NumberRange): NumberRange => ({
  startNo: bookletStart(startNo),
  endNo: bookletEnd(endNo),
});

export function* splitAtBooklets(ranges: NumberRange[]): Generator<NumberRange> {
  for (const range of ranges) {
    for (let { startNo } = range; startNo <= range.endNo; startNo = bookletEnd(startNo) + 1) {
      yield { startNo, endNo: Math.min(bookletEnd(startNo), range.endNo) };
    }
  }
}
