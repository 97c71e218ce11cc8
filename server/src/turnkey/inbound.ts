import type { PathLike } from 'node:fs';
import { basename } from 'node:path';
import { isTaxId } from '@einvoice/core/tax-id';
import { readAllocations, type AssignedRange } from './allocations';
import { chunksOf } from './disk';
import { pathOnDisk } from './file-names';
import { readProcessResult, readSummaryMessage, type BatchResult } from './results';
import { createWatcher, type Watcher } from './watcher';
import { findAll, parseXml, Unreadable, type Element } from './xml';

/** Of a file, or of one batch in a summary: twice the largest ProcessResult that the schema allows. */
const MAX_MEGABYTES = 8;

/** Unpack's SRC holds replies that are still signed and packed. */
export const watchInbound = (dir: string): Watcher =>
  createWatcher(dir, (path) => /^(Unpack(?!\/SRC$)|DownCast|RecvTarget)(\/|$)/i.test(path));

/** The ERR folders of the three sending stages, without their far larger neighbours. */
export const watchErrors = (dir: string): Watcher =>
  createWatcher(
    dir,
    (path) => /^(UpCast|Pack|SendFile)(\/|$)/i.test(path) && !/\/(SRC|BAK)$/i.test(path),
  );

export const isInErrorFolder = (path: string): boolean => /\/ERR(OR)?\//i.test(path);

/** Whether its name promises a result, so that it is a fault if it cannot be read. */
export const isNamedAsResult = (path: string): boolean =>
  // The summary's closing file holds a bare count.
  /(\.ProcessResult|(?<!-Final)\.SummaryResult|\.E0501)(\.xml)?$|^E0501.*\.xml$/i.test(
    basename(path),
  );

export const mayBeResult = (path: string): boolean => isNamedAsResult(path) || /\.xml$/i.test(path);

const MESSAGE_START = /<(?:[\w.-]{1,40}:)?Message[\s>]/;
const MESSAGE_END = /<\/(?:[\w.-]{1,40}:)?Message\s*>/;

/**
 * A day's summary can list a million invoices, so no file is read whole. This gives each `Message`
 * element, and last the rest of the file. Latin-1 keeps the bytes as they are.
 */
async function* split(path: PathLike): AsyncGenerator<{ text: string; isMessage: boolean }> {
  let rest = '';
  let unread = '';
  for await (const chunk of chunksOf(path)) {
    unread += chunk.toString('latin1');
    let close = MESSAGE_END.exec(unread);
    while (close) {
      const end = close.index + close[0].length;
      const start = Math.max(0, unread.slice(0, end).search(MESSAGE_START));
      rest += unread.slice(0, start).trim();
      yield { text: unread.slice(start, end), isMessage: true };
      unread = unread.slice(end);
      close = MESSAGE_END.exec(unread);
    }
    if (rest.length + unread.length > MAX_MEGABYTES * 2 ** 20) {
      throw new Unreadable(`It is larger than ${MAX_MEGABYTES} MB.`);
    }
  }
  yield { text: rest + unread, isMessage: false };
}

// A message that is cut out of its file has lost the declarations of its prefixes.
const withoutPrefixes = (xml: string): string =>
  xml.replace(/(<\/?|\s)[\w.-]{1,40}:(?=[\w.-]+[\s/>=])/g, '$1');

async function* summaryMessages(path: PathLike, root: Element): AsyncGenerator<Element> {
  // In UTF-16 `split` finds no tag to cut at, so the messages were parsed with the rest.
  yield* findAll(root, 'Message');
  for await (const { text, isMessage } of split(path)) {
    if (isMessage) yield parseXml(Buffer.from(withoutPrefixes(text)));
  }
}

/** `taxIds` are the businesses between which a result was routed. */
type Inbound = { result: BatchResult; taxIds: string[] } | { ranges: AssignedRange[] };

/** What a file holds for us, going by its root element. One that is cut short gives nothing. */
export async function* readInbound(dir: string, name: string): AsyncGenerator<Inbound> {
  const path = pathOnDisk(dir, name);
  let frame = '';
  for await (const { text } of split(path)) frame = text;
  const root = parseXml(Buffer.from(frame, 'latin1'));
  const taxIds = findAll(root, 'PartyId')
    .map(({ text }) => text)
    .filter(isTaxId);

  if (root.name === 'ProcessResult') {
    const result = readProcessResult(root);
    if (result) yield { result, taxIds };
  } else if (root.name === 'SummaryResult') {
    for await (const message of summaryMessages(path, root)) {
      const result = readSummaryMessage(message);
      if (result) yield { result, taxIds };
    }
  } else {
    const ranges = readAllocations(root);
    if (ranges.length > 0) yield { ranges };
    else if (isNamedAsResult(name)) throw new Unreadable('It holds no result.');
  }
}
