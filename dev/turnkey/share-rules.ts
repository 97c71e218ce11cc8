import type { NumberRange } from '@einvoice/core/api/track';
import { demand } from './fault';
import type { Ledger } from './ledger';
import type { BlankReport, ShareReport } from './reports';

/** Made up. The real codes for E0401 are not known. */
const BAD_SHARE = 'E9998';

const overlap = (one: NumberRange, other: NumberRange): boolean =>
  one.startNo <= other.endNo && other.startNo <= one.endNo;

const isInside = (inner: NumberRange, outer: NumberRange): boolean =>
  outer.startNo <= inner.startNo && inner.endNo <= outer.endNo;

/** A report replaces what the same seller held of the range, and any share that has one of its numbers. */
export function storeShare(ledger: Ledger, report: ShareReport): void {
  const { range, parts, branchId, headId } = report;
  for (const part of parts) {
    const isWhole = part.startNo % 50 === 0 && part.endNo + 1 - part.startNo === part.booklets * 50;
    demand(isWhole && part.booklets > 0, BAD_SHARE, 'A part is not that many whole booklets');
    demand(isInside(part, range), BAD_SHARE, 'A part lies outside the range');
    demand(
      !parts.some((other) => other !== part && overlap(other, part)),
      BAD_SHARE,
      'Parts overlap',
    );
  }
  for (const [number, entry] of ledger.numbers(report.period)) {
    const isAnothers =
      entry.state === 'blank' &&
      entry.branchId !== branchId &&
      number.startsWith(report.prefix) &&
      parts.some((part) => overlap(part, entry));
    demand(!isAnothers, BAD_SHARE, `Another seller has reported ${number} blank`);
  }
  const stored = ledger.shares.get(report.reference) ?? [];
  const ofRange = stored.filter((share) => overlap(share.range, range));
  demand(
    ofRange.every((share) => share.headId === headId),
    BAD_SHARE,
    "The range is another head office's",
  );

  const replaced = ofRange.filter(
    (share) =>
      share.branchId === branchId ||
      share.parts.some((held) => parts.some((part) => overlap(held, part))),
  );
  ledger.shares.set(report.reference, [
    ...stored.filter((share) => !replaced.includes(share)),
    report,
  ]);
}

/** Numbers that an E0401 gave to a seller can be reported blank only by it, under the same head office. */
export function checkHolder(
  ledger: Ledger,
  { reference, ranges, headId, branchId }: BlankReport,
): void {
  for (const share of ledger.shares.get(reference) ?? []) {
    const isIn = (held: NumberRange): boolean => ranges.some((range) => overlap(range, held));
    demand(
      share.headId === headId || !isIn(share.range),
      BAD_SHARE,
      `HeadBan is not ${share.headId}`,
    );
    demand(
      share.branchId === branchId || !share.parts.some(isIn),
      BAD_SHARE,
      `The numbers are ${share.branchId}'s`,
    );
  }
}
