import { Refusal } from '@einvoice/core/refusal';

/** The longest sale has 70,000. Ten megabytes of `{}` would take seconds, and a gigabyte, to parse. */
const MAX_VALUES = 100_000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Every value but the outermost follows a comma or an opening bracket. */
function countValues(json: Buffer): number {
  let count = 0;
  let inText = false;
  for (let at = 0; at < json.length; at += 1) {
    const byte = json[at];
    if (byte === BACKSLASH) at += 1;
    else if (byte === QUOTE) inText = !inText;
    else if (!inText && (byte === COMMA || byte === BRACKET || byte === BRACE)) count += 1;
  }
  return count;
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Strict, since a Big5 body read loosely would put garbled names on an invoice. */
export async function parseJson(_request: unknown, body: Buffer): Promise<unknown> {
  if (body.length > MAX_VALUES && countValues(body) > MAX_VALUES) {
    throw new Refusal('too_large', `The body holds more than ${MAX_VALUES} JSON values.`);
  }
  try {
    return body.length === 0 ? undefined : JSON.parse(utf8.decode(body));
  } catch (error) {
    const cause = error instanceof SyntaxError ? error.message : 'it is not UTF-8';
    throw new Refusal('malformed_request', `The body is not valid JSON: ${cause}.`);
  }
}
