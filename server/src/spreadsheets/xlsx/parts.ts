import { StringDecoder } from 'node:string_decoder';
import { crc32 } from 'node:zlib';
import { sum } from '@einvoice/core/money';
import { SaxesParser } from 'saxes';
import { fromBufferPromise } from 'yauzl';
import { badFile } from '../sheet';

export type Attributes = Partial<Record<string, string>>;

/** Hears of each element, by its name without a prefix. What `close` returns is passed on. */
export interface Listener<Item> {
  open?(name: string, attributes: Attributes): void;
  close(name: string, attributes: Attributes, text: string): Item | undefined;
}

/** Goes through one of a workbook's XML files, without ever holding it whole. */
export type PartReader = <Item>(path: string, listener: Listener<Item>) => AsyncGenerator<Item>;

export const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

export async function openParts(file: Buffer, maxMegabytes: number): Promise<PartReader> {
  const zip = await fromBufferPromise(file);
  const entries = await Array.fromAsync(zip.eachEntry());
  // Yauzl never unpacks a part beyond the size that is listed for it.
  if (sum(entries.map((entry) => entry.uncompressedSize)) > maxMegabytes * 2 ** 20) {
    throw badFile('unpacks_too_large', maxMegabytes);
  }

  return async function* <Item>(path: string, listener: Listener<Item>) {
    const entry = entries.find(({ fileName }) => fileName.toLowerCase() === path.toLowerCase());
    if (!entry) throw badFile('unreadable');
    const parser = new SaxesParser({ position: false, xmlns: false });
    const items: Item[] = [];
    let text = '';
    parser.on('text', (more) => (text += more));
    parser.on('cdata', (more) => (text += more));
    parser.on('opentag', ({ name, attributes }) => {
      text = '';
      listener.open?.(localName(name), attributes);
    });
    parser.on('closetag', ({ name, attributes }) => {
      const item = listener.close(localName(name), attributes, text);
      if (item !== undefined) items.push(item);
    });
    const decoder = new StringDecoder();
    let checksum = 0;
    for await (const piece of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(piece as Buffer, checksum);
      parser.write(decoder.write(piece as Buffer));
      yield* items.splice(0);
    }
    // Yauzl leaves this check to us. A damaged part can still be sound XML, with other figures in it.
    if (checksum !== entry.crc32) throw badFile('unreadable');
    parser.close();
  };
}
