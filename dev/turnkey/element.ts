import { isDate } from '@einvoice/core/time';
import { XmlDocument, XmlElement, XmlParseError } from 'libxml2-wasm';
import { FaultError, INVALID_FIELD, rule } from './fault';
import { dashedDate } from './time';

// Java's validator measures these in UTF-16 units, as `length` does.
const MAX_LENGTHS: Record<string, number> = {
  Name: 60,
  Address: 100,
  MainRemark: 200,
  RelateNumber: 20,
  Description: 500,
  Unit: 6,
  CancelReason: 20,
  VoidReason: 20,
};

/** An element of a message. Asking for a child that is missing or malformed refuses the file. */
export class Element {
  readonly name: string;
  readonly children: Element[] = [];
  private readonly content: string;

  constructor(source: XmlElement) {
    this.name = source.name;
    for (let node = source.firstChild; node; node = node.next) {
      if (node instanceof XmlElement) this.children.push(new Element(node));
    }
    this.content = this.children.length ? '' : source.content;
    rule(this.children.length || this.content.trim(), `${this.name} is empty`);
    rule(this.content.length <= (MAX_LENGTHS[this.name] ?? Infinity), `${this.name} is too long`);
  }

  optional(name: string): string | undefined {
    return this.find(name)?.content;
  }

  child(name: string): Element {
    const child = this.find(name);
    rule(child, `${this.name} has no ${name}`);
    return child;
  }

  text(name: string, pattern = /./): string {
    const { content } = this.child(name);
    rule(pattern.test(content), `${name} is not valid`);
    return content;
  }

  decimal(name: string): number {
    return Number(this.text(name, /^-?\d+(\.\d{1,7})?$/));
  }

  dollars(name: string): number {
    return Number(this.text(name, /^\d+$/));
  }

  /** `yyyyMMdd`, and a day that exists. */
  date(name: string): string {
    const date = this.text(name, /^\d{8}$/);
    rule(isDate(dashedDate(date)), `${name} is not a date`);
    return date;
  }

  time(name: string): string {
    return this.text(name, /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/);
  }

  partyId(name: string): string {
    return this.text(name, /^(\d{8}|0{10})$/);
  }

  invoiceNumber(name: string): string {
    return this.text(name, /^[A-Z]{2}\d{8}$/);
  }

  private find(name: string): Element | undefined {
    return this.children.find((child) => child.name === name);
  }
}

export function parseXml(bytes: Uint8Array, rootName: string, namespace: string): Element {
  try {
    using xml = XmlDocument.fromBuffer(bytes);
    const { root } = xml;
    rule(root.name === rootName, `The root is not ${rootName}`);
    rule(root.namespaceUri === namespace, `The namespace is not ${namespace}`);
    return new Element(root);
  } catch (error) {
    if (!(error instanceof XmlParseError)) throw error;
    throw new FaultError({ code: INVALID_FIELD, reason: `Not XML: ${error.message.trim()}` });
  }
}

export const sumOf = (elements: Element[], name: string): number =>
  elements.reduce((sum, element) => sum + element.decimal(name), 0);
