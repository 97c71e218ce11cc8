import { SaxesParser } from 'saxes';
import type { Element } from './element';
import { decodeXml } from './encoding';
import { notXml, Unreadable } from './unreadable';

// A day's summary can list a million invoices, so no file is held whole. The caller says which
// elements are "parts". Each part becomes a tree of its own, and the rest of the file another.
// The limits are those of one tree.

/** Twice the largest ProcessResult that the schema allows. */
const MAX_MEGABYTES = 8;
/** The largest ProcessResult that the schema allows has 160,000. */
const MAX_TAGS = 200_000;
/** A summary, which is the deepest, has 9. */
const MAX_DEPTH = 32;
/** No field of ours is longer, and a reason that is can be cut. */
const MAX_TEXT_LENGTH = 600;

type IsPart = (element: Element) => boolean;

/** Gives a file's bytes from their start, each time that it is called. */
export type Source = () => AsyncIterable<Buffer>;

export class TooLarge extends Unreadable {}

interface Tree {
  root: Element;
  tags: number;
  /** Where in the text it begins. */
  start: number;
}

export const newDocument = (): Element => ({
  name: '',
  namespace: '',
  text: '',
  children: [],
  start: 0,
});

/** Gives the parts as they end, and puts all else into `document`. Saxes expands no entities. */
export async function* readParts(
  source: Source,
  isPart: IsPart,
  document = newDocument(),
): AsyncGenerator<Element> {
  const parser = new SaxesParser({ xmlns: true });
  const rest: Tree = { root: document, tags: 0, start: 0 };
  const parents: Element[] = [];
  const parts: Element[] = [];
  let tree = rest;
  let element = document;

  function refuse(why: string): never {
    throw new TooLarge(why);
  }
  function count(tags: number): void {
    tree.tags += tags;
    if (tree.tags > MAX_TAGS) refuse(`It has more than ${MAX_TAGS} tags and attributes.`);
  }
  function addText(text: string): void {
    if (element.children.length === 0) element.text += text;
  }

  parser.on('opentag', ({ local, uri, isSelfClosing }) => {
    const start = parser.position;
    const child: Element = { name: local, namespace: uri, text: '', children: [], start };
    if (tree === rest && isPart(child)) tree = { root: child, tags: 0, start };
    else element.children.push(child);
    element.text = '';
    parents.push(element);
    element = child;
    count(isSelfClosing ? 1 : 2);
    if (parents.length > MAX_DEPTH) refuse(`It is nested more than ${MAX_DEPTH} deep.`);
  });
  parser.on('closetag', () => {
    element.text &&= element.text.trim().slice(0, MAX_TEXT_LENGTH).toWellFormed();
    if (element === tree.root) {
      parts.push(element);
      // A part does not count towards the size of the rest.
      rest.start += parser.position - tree.start;
      tree = rest;
    }
    element = parents.pop() ?? document;
  });
  parser.on('attribute', () => count(1));
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', () => {
    throw notXml();
  });

  let length = 0;
  for await (const text of decodeXml(source())) {
    // A blank line before the declaration is not well-formed, but it does no harm.
    parser.write(length === 0 ? text.trimStart() : text);
    length += text.length;
    if (length - tree.start > MAX_MEGABYTES * 2 ** 20) {
      refuse(`It is larger than ${MAX_MEGABYTES} MB.`);
    }
    yield* parts.splice(0);
  }
  parser.close();
}
