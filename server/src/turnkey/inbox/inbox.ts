import { basename } from 'node:path';
import { isTaxId } from '@einvoice/core/tax-id';
import { chunksOf } from '../disk';
import { pathOnDisk } from '../file-names';
import { createWatcher, type Watcher } from '../watcher';
import { findAll, outermost, type Element } from './element';
import { READERS, type Inbound, type Reader } from './readers';
import { Unreadable } from './unreadable';
import { newDocument, readParts, TooLarge, type Source } from './xml';

export const READABLE_KINDS: string[] = READERS.map(({ kind }) => kind);

/** Unpack's SRC holds replies that are still signed and packed. */
export const watchInbound = (dir: string): Watcher =>
  createWatcher(dir, (path) => /^(Unpack(?!\/SRC$)|DownCast|RecvTarget)(\/|$)/i.test(path));

/** A hidden file, or an ending such as `.tmp`. The dot in a version such as 4.1 begins no ending. */
const OTHER_FILE = /^\.|\.(?!(xml|E0504)$)\d?[a-z][^.]*$/i;

/** How Turnkey names a list of winners is not known, so the kind may be anywhere in its path. */
export const isNamedAsWinners = (path: string): boolean =>
  /(?<![\da-z])E0504(?![\da-z])/i.test(path) && !OTHER_FILE.test(basename(path));

/** Whether its name promises a result, so that somebody must be told if it cannot be read. */
export const isNamedAsResult = (path: string): boolean =>
  isNamedAsWinners(path) ||
  // The summary's closing file holds a bare count.
  /(\.ProcessResult|(?<!-Final)\.SummaryResult|\.E0501)(\.xml)?$|^E0501.*\.xml$/i.test(
    basename(path),
  );

/** Turnkey ends a file's name with `.xml`, or with the kind of its message. */
export const mayBeInbound = (path: string): boolean =>
  isNamedAsResult(path) || /\.(xml|[A-Z]\d{4})$/i.test(path);

/** Such as `urn:GEINV:E0501:3.1` or `urn:GEINV:eInvoiceMessage:E0504:4.1`. Any version will do. */
const NAMESPACE = /^urn:GEINV:(?:eInvoiceMessage:)?(?!InvoiceEnvelope\b)(\w{1,40}):[\d.]+$/;

const kindIn = (namespace: string): string | undefined => NAMESPACE.exec(namespace)?.[1];

/** Empty for what only surrounds a message, such as an envelope. */
const kindOf = ({ namespace, name }: Element): string =>
  kindIn(namespace) ?? READERS.find(({ root }) => root === name)?.kind ?? '';

const messagesByKind = (document: Element): Map<string, Element[]> =>
  Map.groupBy(
    outermost(document, (element) => kindOf(element) !== ''),
    kindOf,
  );

const readableKindIn = (document: Element): string | null =>
  [...messagesByKind(document).keys()].find((kind) => READABLE_KINDS.includes(kind)) ?? null;

const isPartFor = ({ kind, part }: Reader, { name, namespace }: Element): boolean =>
  name === part && (kindIn(namespace) ?? kind) === kind;

const readerOfPart = (element: Element): Reader | undefined =>
  READERS.find((reader) => isPartFor(reader, element));

/** By kind. */
type Digests = Record<string, unknown[]>;

/** Reads a file to its end, and fills `document` with all but its parts. */
async function readThrough(
  source: Source,
  document: Element,
  signal?: AbortSignal,
): Promise<Digests> {
  const digests: Digests = {};
  try {
    for await (const part of readParts(source, (element) => !!readerOfPart(element), document)) {
      signal?.throwIfAborted();
      const reader = readerOfPart(part);
      if (!reader?.digest) continue;
      const ofKind = (digests[reader.kind] ??= []);
      ofKind.push(reader.digest(part, ofKind.length));
    }
  } catch (error) {
    // Our limits suit the kinds that we read. Of another kind, the start is enough.
    const isUnknown = messagesByKind(document).size > 0 && !readableKindIn(document);
    if (!(error instanceof TooLarge && isUnknown)) throw error;
  }
  return digests;
}

async function* readMessages(
  source: Source,
  document: Element,
  digests: Digests,
): AsyncGenerator<Inbound> {
  const taxIds = findAll(document, 'PartyId')
    .map(({ text }) => text)
    .filter(isTaxId);
  const byKind = messagesByKind(document);

  const unknown = byKind.keys().find((kind) => !READABLE_KINDS.includes(kind));
  if (unknown) yield { kind: 'unknown', name: unknown };
  for (const reader of READERS) {
    const messages = byKind.get(reader.kind);
    if (!messages) continue;
    const parts = readParts(source, (element) => isPartFor(reader, element));
    yield* reader.read({ messages, parts, digests: digests[reader.kind] ?? [], taxIds });
  }
}

/** What a file holds for us, bare or in an envelope. One that is cut short gives nothing. */
export async function* readSource(
  source: Source,
  name = '',
  signal?: AbortSignal,
): AsyncGenerator<Inbound> {
  const document = newDocument();
  try {
    yield* readMessages(source, document, await readThrough(source, document, signal));
    if (isNamedAsResult(name) && !readableKindIn(document)) {
      throw new Unreadable('It holds no result.');
    }
  } catch (error) {
    if (error instanceof Unreadable) error.kind = readableKindIn(document);
    throw error;
  }
}

export const readInbound = (
  dir: string,
  name: string,
  signal?: AbortSignal,
): AsyncGenerator<Inbound> => readSource(() => chunksOf(pathOnDisk(dir, name)), name, signal);
