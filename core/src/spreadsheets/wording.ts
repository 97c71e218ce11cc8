import type { Payment } from '../api/invoice';
import type { MessageState } from '../api/message';
import { PAYMENT_NAMES } from '../invoices/payment';

// A cell gives the Chinese word, and then the API's.

export const STATUSES = { issued: '開立 issued', voided: '作廢 voided' };

export const UPLOADS: Record<MessageState, string> = {
  pending: '待上傳 pending',
  taken: '傳輸中 taken',
  uploaded: '已上傳 uploaded',
  failed: '失敗 failed',
  withdrawn: '已撤回 withdrawn',
  abandoned: '已放棄 abandoned',
};

export const paymentCell = (payment: Payment | null): string | null =>
  payment && `${PAYMENT_NAMES[payment]} ${payment}`;
