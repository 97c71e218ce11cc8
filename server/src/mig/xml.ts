import type { MessageType } from '@einvoice/core/api/message';
import Builder from 'fast-xml-builder';

const builder = new Builder({ ignoreAttributes: false, format: true });

/** One MIG 4.1 message. An element whose value is undefined is left out. */
export const messageXml = (type: MessageType, root: string, elements: object): string =>
  builder
    .build({
      '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
      [root]: { '@_xmlns': `urn:GEINV:eInvoiceMessage:${type}:4.1`, ...elements },
    })
    // A parser reads a bare carriage return as a line feed.
    .replaceAll('\r', '&#13;');
