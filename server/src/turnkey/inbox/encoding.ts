import { TextDecoder } from 'node:util';
import { notXml } from './unreadable';

/** As in appendix F of the XML standard: the first bytes tell, or else the declaration does. */
function encodingOf(start: Buffer): string {
  const head = start.toString('latin1', 0, 200);
  if (head.startsWith('\xff\xfe') || head.startsWith('<\0')) return 'utf-16le';
  if (head.startsWith('\xfe\xff') || head.startsWith('\0<')) return 'utf-16be';
  const declared = /^<\?xml\s[^>]*encoding\s*=\s*["']([\w.-]+)/.exec(head)?.[1] ?? 'utf-8';
  // TextDecoder does not know these names for Big5.
  return /^(big-5|cp950|ms950)$/i.test(declared) ? 'big5' : declared;
}

/** The text of an XML file, chunk by chunk. */
export async function* decodeXml(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let decoder: TextDecoder | undefined;
  function decode(chunk: Buffer, options: { stream: boolean }): string {
    try {
      decoder ??= new TextDecoder(encodingOf(chunk), { fatal: true });
      return decoder.decode(chunk, options);
    } catch {
      throw notXml();
    }
  }
  for await (const chunk of chunks) yield decode(chunk, { stream: true });
  yield decode(Buffer.alloc(0), { stream: false });
}
