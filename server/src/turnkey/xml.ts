import { ParseOption, XmlDocument, XmlElement, XmlParseError } from 'libxml2-wasm';

// No field of ours is longer, and a reason that is can be cut.
const MAX_TEXT_LENGTH = 600;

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

export function parseXml(bytes: Uint8Array): Element {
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
