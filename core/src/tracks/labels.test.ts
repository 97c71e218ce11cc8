import * as fc from 'fast-check';
import { labelTrack } from './labels';

const track = { startNo: 0, endNo: 499, firstNo: 0, lastNo: 499, nextNo: 60, allocated: true };
const range = (startNo: number, endNo = startNo) => ({ startNo, endNo });
const labels = (changes: object, records: object) =>
  labelTrack({ ...track, ...changes }, { invoices: [range(0, 59)], ...records })
    .map(({ startNo, endNo, label }) => `${startNo}-${endNo} ${label}`)
    .join(', ');

describe('labelTrack', () => {
  it.each([
    [{}, {}, '0-59 invoiced, 60-499 blank'],
    [{ nextNo: 110 }, {}, '0-59 invoiced, 60-109 missing, 110-499 blank'],
    [{ nextNo: 10 }, {}, '0-59 invoiced, 60-499 blank'],
    [
      {},
      { invoices: [range(0, 6), range(8, 59)] },
      '0-6 invoiced, 7-7 missing, 8-59 invoiced, 60-499 blank',
    ],
    [
      { nextNo: 110 },
      { declaredUsed: [range(60, 109)] },
      '0-59 invoiced, 60-109 elsewhere, 110-499 blank',
    ],
    [{ nextNo: 61 }, { declaredBlank: [range(60)] }, '0-59 invoiced, 60-60 blank, 61-499 blank'],
    [{ lastNo: 249 }, {}, '0-59 invoiced, 60-249 blank, 250-499 elsewhere'],
    [{ allocated: false }, { dropped: [range(0)] }, '0-0 blank, 1-59 invoiced, 60-499 unallocated'],
    [
      {},
      { dropped: [range(0)], acceptedFromOthers: [range(0, 1), range(499)] },
      '0-0 elsewhere, 1-59 invoiced, 60-498 blank, 499-499 elsewhere',
    ],
  ])('cuts a track with %j and %j', (changes, records, expected) => {
    expect(labels(changes, records)).toBe(expected);
  });

  it('covers any track exactly, and calls no number blank that the platform may have', async () => {
    const serial = fc.integer({ min: 0, max: 60 });
    const ranges = fc.array(fc.record({ startNo: serial, endNo: serial }), { maxLength: 4 });
    const kinds = [
      'invoices',
      'dropped',
      'declaredUsed',
      'declaredBlank',
      'acceptedFromOthers',
      'sentByOthers',
    ];
    const anyRecords = fc.record(Object.fromEntries(kinds.map((kind) => [kind, ranges])));
    const anyTrack = fc
      .tuple(fc.array(serial, { minLength: 5, maxLength: 5 }), fc.boolean())
      .map(([bounds, allocated]) => {
        const [startNo, firstNo, nextNo, lastNo, endNo] = bounds.sort((a, b) => a - b);
        return { startNo, firstNo, nextNo, lastNo, endNo, allocated };
      });
    const numbersIn = (all) =>
      all.flatMap(({ startNo, endNo }) =>
        Array.from({ length: endNo - startNo + 1 }, (_, at) => startNo + at),
      );

    const holds = (given, records) => {
      const cut = labelTrack(given, records);
      expect(numbersIn(cut)).toEqual(numbersIn([given]));
      const live = numbersIn(records.invoices).filter(
        (no) => !numbersIn(records.dropped).includes(no),
      );
      const used = [
        ...live,
        ...numbersIn([...records.declaredUsed, ...records.acceptedFromOthers]),
      ];
      const blank = numbersIn(cut.filter(({ label }) => label === 'blank'));
      expect(blank.filter((no) => used.includes(no))).toEqual([]);
    };
    await fc.assert(fc.property(anyTrack, anyRecords, holds), { seed: 9, numRuns: 300 });
  });
});
