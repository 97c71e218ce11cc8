import * as fc from 'fast-check';
import { merge, splitAtBooklets, subtract } from './ranges';

const range = (startNo, endNo) => ({ startNo, endNo });
const numbersIn = (ranges) =>
  ranges.flatMap(({ startNo, endNo }) =>
    Array.from({ length: endNo - startNo + 1 }, (_, step) => startNo + step),
  );
const anyRanges = fc.array(
  fc.tuple(fc.nat(200), fc.nat(60)).map(([start, size]) => range(start, start + size - 1)),
);

describe('ranges of numbers', () => {
  it('joins neighbours and drops empty ones', () => {
    const ranges = [range(6, 9), range(20, 19), range(5, 5), range(11, 11)];
    expect(merge(ranges)).toEqual([range(5, 9), range(11, 11)]);
  });

  it('splits at every 50', () => {
    const parts = [...splitAtBooklets([range(49, 100)])];
    expect(parts).toEqual([range(49, 49), range(50, 99), range(100, 100)]);
  });

  it('subtracts as sets do, naming each number once and in order', async () => {
    const likeSets = (ranges, others) => {
      const cut = new Set(numbersIn(others));
      const left = [...new Set(numbersIn(ranges))].filter((number) => !cut.has(number));
      const parts = [...splitAtBooklets(subtract(ranges, others))];
      expect(numbersIn(parts)).toEqual(left.sort((a, b) => a - b));
    };
    await fc.assert(fc.property(anyRanges, anyRanges, likeSets), { seed: 50, numRuns: 500 });
  });
});
