import type { MessageType } from '@einvoice/core/api/message';
import type { NumberRange } from '@einvoice/core/api/track';
import { westernYear } from '@einvoice/core/time';
import type { Element } from './element';
import { rule } from './fault';

interface Report {
  /** The period and prefix (`202702AB`). */
  reference: string;
  /** Whom Turnkey takes for its sender. */
  sellerId: string;
  headId: string;
  branchId: string;
  period: string;
  prefix: string;
}

export interface BlankReport extends Report {
  type: 'E0402';
  ranges: NumberRange[];
}

export interface ShareReport extends Report {
  type: 'E0401';
  /** As it was allocated. */
  range: NumberRange;
  parts: (NumberRange & { booklets: number })[];
}

export const isReport = (type: MessageType): boolean => type.startsWith('E');

const readRange = (element: Element): NumberRange => ({
  startNo: Number(element.text('InvoiceBeginNo', /^\d{8}$/)),
  endNo: Number(element.text('InvoiceEndNo', /^\d{8}$/)),
});

function readMain(main: Element): Omit<Report, 'sellerId'> {
  const rocPeriod = main.text('YearMonth', /^\d{3}(0[2468]|1[02])$/);
  const period = westernYear(Number(rocPeriod.slice(0, 3))) + rocPeriod.slice(3);
  const prefix = main.text('InvoiceTrack', /^[A-Z]{2}$/);
  main.text('InvoiceType', /^0[78]$/);
  const parties = { headId: main.partyId('HeadBan'), branchId: main.partyId('BranchBan') };
  return { reference: period + prefix, period, prefix, ...parties };
}

export function readBlankReport(root: Element): BlankReport {
  const main = readMain(root.child('Main'));
  const ranges = root.child('Details').children.map(readRange);
  rule(ranges.length <= 10_000, 'More than 10,000 ranges');
  return { type: 'E0402', ...main, sellerId: main.branchId, ranges };
}

export function readShareReport(root: Element): ShareReport {
  const main = readMain(root.child('Main'));
  const range = readRange(root.child('Main'));
  const parts = root.child('Details').children.map((item) => ({
    ...readRange(item),
    booklets: Number(item.text('InvoiceBooklet', /^\d{1,10}$/)),
  }));
  rule(parts.length > 0 && parts.length <= 25_000, 'Not 1 to 25,000 parts');
  return { type: 'E0401', ...main, sellerId: main.headId, range, parts };
}
