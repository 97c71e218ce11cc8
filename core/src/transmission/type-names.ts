import type { MessageType } from '../api/message';

/** For the app and for mail. */
export const TYPE_NAMES_ZH: Record<MessageType, string> = {
  F0401: '開立發票',
  F0501: '作廢發票',
  F0701: '註銷發票',
  G0401: '開立折讓',
  G0501: '作廢折讓',
  E0402: '空白未使用字軌',
};
