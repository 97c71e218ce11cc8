import * as fc from 'fast-check';

// prettier-ignore
export const BAD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '\uffff', '\r\n', '\u2028', '\u202e', '\u3000', '😀', 'ﷺ', '１２３',
  '%', '_', '\\', '?', "'", '"', '$1', '{a,b}', '<a>&amp;]]>', '=1+1', '../..', '__proto__', 'constructor',
  'null', 'NaN', '-0', '-1', '0.00000001', '1e999999999', '1e-999999999', '2147483648', '9'.repeat(15),
  '9'.repeat(64), '2027-02-30', '2999-12-31', '200002', '299912', '00000000-0000-0000-0000-000000000000',
  'x'.repeat(5000),
];

// prettier-ignore
export const BAD_VALUES = [
  ...BAD_TEXTS, null, true, 0, -1, 0.5, 1e-300, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, [], [null], [[]], {},
  { toString: 1 }, JSON.parse('{"__proto__":{"type":"B2B"}}'),
];

export const badText = fc.oneof(
  fc.constantFrom(...BAD_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...BAD_TEXTS), maxLength: 3 }),
  fc.double().map(String),
);

export const badValue = fc.oneof(fc.constantFrom(...BAD_VALUES), badText, fc.jsonValue());

export const XML_FIELD = /(?<=>)[^<\n]+(?=<\/)/g;

/** The file with each bad text in each of its fields, one at a time. */
export const withOneFieldBad = (text: string, field: RegExp) =>
  [...text.matchAll(field)].flatMap(({ index, 0: sound }) =>
    BAD_TEXTS.map((bad) => text.slice(0, index) + bad + text.slice(index + sound.length)),
  );

/** A sound file with some fields replaced, and now and then with bytes cut out or put in. */
export function damaged(text: string, field: RegExp) {
  const count = text.match(field).length;
  const replacements = fc.array(fc.tuple(fc.noBias(fc.nat(count - 1)), badText), { maxLength: 3 });
  const position = fc.noBias(fc.nat(Buffer.byteLength(text)));
  const splice = fc.tuple(position, fc.nat(2000), fc.uint8Array());
  return fc.tuple(replacements, fc.option(splice, { freq: 2 })).map(([pairs, cut]) => {
    const replaced = new Map(pairs);
    let index = 0;
    const bytes = Buffer.from(text.replace(field, (sound) => replaced.get(index++) ?? sound));
    if (!cut) return bytes;
    const [at, length, insert] = cut;
    return Buffer.concat([bytes.subarray(0, at), insert, bytes.subarray(at + length)]);
  });
}

// For a longer search, set BAD_INPUT_SEED and BAD_INPUT_FACTOR.
export const search = (runs: number) => ({
  seed: Number(process.env.BAD_INPUT_SEED ?? 1),
  numRuns: runs * Number(process.env.BAD_INPUT_FACTOR ?? 1),
});
