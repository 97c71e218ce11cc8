import { MESSAGE_TYPES, type MessageType } from '../api/message';

export interface MessageKind {
  /** The document that it is about. A report is about none, so its verdict names nothing. */
  document: 'invoice' | 'allowance' | null;
  action: 'issue' | 'void' | 'annul' | 'report';
  /** The folder under Turnkey's `UpCast` that takes it. */
  folder: 'B2SSTORAGE' | 'B2PMESSAGE';
  name: { en: string; zh: string };
}

/** All that differs between the messages that we send, apart from their XML. */
export const MESSAGE_KINDS: Record<MessageType, MessageKind> = {
  F0401: {
    document: 'invoice',
    action: 'issue',
    folder: 'B2SSTORAGE',
    name: { en: 'Invoice', zh: '開立發票' },
  },
  F0501: {
    document: 'invoice',
    action: 'void',
    folder: 'B2SSTORAGE',
    name: { en: 'Void notice', zh: '作廢發票' },
  },
  F0701: {
    document: 'invoice',
    action: 'annul',
    folder: 'B2SSTORAGE',
    name: { en: 'Annulment', zh: '註銷發票' },
  },
  G0401: {
    document: 'allowance',
    action: 'issue',
    folder: 'B2SSTORAGE',
    name: { en: 'Allowance', zh: '開立折讓' },
  },
  G0501: {
    document: 'allowance',
    action: 'void',
    folder: 'B2SSTORAGE',
    name: { en: 'Allowance void', zh: '作廢折讓' },
  },
  E0402: {
    document: null,
    action: 'report',
    folder: 'B2PMESSAGE',
    name: { en: 'Blank-number report', zh: '空白未使用字軌' },
  },
  E0401: {
    document: null,
    action: 'report',
    folder: 'B2PMESSAGE',
    name: { en: 'Share report', zh: '分支機構配號' },
  },
};

/** Only a head office that hands booklets to its branches sends E0401. */
export const typesSent = (hasBranches: boolean): MessageType[] =>
  MESSAGE_TYPES.filter((type) => hasBranches || type !== 'E0401');

export const isMessageType = (text: string | null): text is MessageType =>
  MESSAGE_TYPES.some((type) => type === text);

/** Whether it brings the platform a new invoice or allowance. */
export const isIssue = (type: MessageType): boolean => MESSAGE_KINDS[type].action === 'issue';

export const isAnnulment = (type: MessageType): boolean => MESSAGE_KINDS[type].action === 'annul';

export const isReport = (type: MessageType): boolean => MESSAGE_KINDS[type].action === 'report';

/** Whether its reference is an invoice number. */
export const isAboutInvoice = (type: MessageType): boolean =>
  MESSAGE_KINDS[type].document === 'invoice';

export const issuesInvoice = (type: MessageType): boolean => isIssue(type) && isAboutInvoice(type);

export const messageNames = (language: 'en' | 'zh'): Record<MessageType, string> =>
  Object.fromEntries(
    MESSAGE_TYPES.map((type) => [type, MESSAGE_KINDS[type].name[language]]),
  ) as Record<MessageType, string>;
