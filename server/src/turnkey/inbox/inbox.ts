import { basename } from 'node:path';
import { isTaxId } from '@einvoice/core/tax-id';
import { pathOnDisk } from '../file-names';
import { createWatcher, type Watcher } from '../watcher';
import { findAll, outermost, type Element } from './element';
import { READERS, type Inbound, type Reader } from './readers';
import { Unreadable } from './unreadable';
import { readDocument, readParts, TooLarge } from './xml';

export const READABLE_KINDS: string[] = READERS.map(({ kind }) => kind);

/** Unpack's SRC holds replies that are still signed and packed. */
export const watchInbound = (dir: string): Watcher =>
  createWatcher(dir, (path) => /^(Unpack(?!\/SRC$)|DownCast|RecvTarget)(\/|$)/i.test(path));

/** Whether its name promises a result, so that somebody must be told if it cannot be read. */
export const isNamedAsResult = (path: string): boolean =>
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

const isPartFor = ({ kind, part }: Reader, { name, namespace }: Element): boolean =>
  name === part && (kindIn(namespace) ?? kind) === kind;

const isPart = (element: Element): boolean => READERS.some((reader) => isPartFor(reader, element));

/** For `catch`. Our limits suit the kinds that we read. Of another kind, the start is enough. */
function startOfUnknown(error: unknown): Element {
  if (!(error instanceof TooLarge)) throw error;
  const kinds = [...messagesByKind(error.document).keys()];
  if (kinds.length === 0 || kinds.some((kind) => READABLE_KINDS.includes(kind))) throw error;
  return error.document;
}

/** What a file holds for us, bare or in an envelope. One that is cut short gives nothing. */
export async function* readInbound(
  dir: string,
  name: string,
  signal?: AbortSignal,
): AsyncGenerator<Inbound> {
  const path = pathOnDisk(dir, name);
  const document = await readDocument(path, isPart, signal).catch(startOfUnknown);
  const taxIds = findAll(document, 'PartyId')
    .map(({ text }) => text)
    .filter(isTaxId);
  const byKind = messagesByKind(document);

  const unknown = byKind.keys().find((kind) => !READABLE_KINDS.includes(kind));
  if (unknown) yield { kind: 'unknown', name: unknown };
  if (isNamedAsResult(name) && !READABLE_KINDS.some((kind) => byKind.has(kind))) {
    throw new Unreadable('It holds no result.');
  }
  for (const reader of READERS) {
    const messages = byKind.get(reader.kind);
    if (!messages) continue;
    const parts = readParts(path, (element) => isPartFor(reader, element));
    yield* reader.read({ messages, parts, taxIds });
  }
}
