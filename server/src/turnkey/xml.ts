import { ParseOption, XmlDocument, XmlElement, XmlParseError } from 'libxml2-wasm';

// No field of ours is longer, and a reason that is can be cut.
const MAX_TEXT_LENGTH = 600;

// The largest ProcessResult that the schema allows has 160,000. Millions would hold up the sales.
const MAX_TAGS = 200_000;

/** Why a file cannot be read. It may still be being written. */
export class Unreadable extends Error {}

export interface Element {
  /** Without its namespace, so that any MIG version will do. */
  name: string;
  text: string;
  children: Element[];
}

function toElement(source: XmlElement): Element {
  const children: Element[] = [];
  for (let node = source.firstChild; node; node = node.next) {
    if (node instanceof XmlElement) children.push(toElement(node));
  }
  const text =
    children.length > 0 ? '' : source.content.trim().slice(0, MAX_TEXT_LENGTH).toWellFormed();
  return { name: source.name, text, children };
}

const [TAG, ATTRIBUTE] = Buffer.from('<=');

function countTags(bytes: Uint8Array): number {
  let count = 0;
  for (const byte of bytes) if (byte === TAG || byte === ATTRIBUTE) count += 1;
  return count;
}

export function parseXml(bytes: Uint8Array): Element {
  if (countTags(bytes) > MAX_TAGS) {
    throw new Unreadable(`It has more than ${MAX_TAGS} tags and attributes.`);
  }
  try {
    using document = XmlDocument.fromBuffer(bytes, {
      option: ParseOption.XML_PARSE_NOBLANKS | ParseOption.XML_PARSE_NO_XXE,
    });
    return toElement(document.root);
  } catch (error) {
    if (!(error instanceof XmlParseError)) throw error;
    throw new Unreadable('It is not XML, or not all of it is there.');
  }
}

/** The outermost elements of that name, at any depth. */
export const findAll = (element: Element | undefined, name: string): Element[] =>
  element?.name === name
    ? [element]
    : (element?.children.flatMap((child) => findAll(child, name)) ?? []);

export const find = (element: Element | undefined, name: string): Element | undefined =>
  findAll(element, name)[0];

export const textOf = (element: Element | undefined, name: string): string =>
  find(element, name)?.text ?? '';
