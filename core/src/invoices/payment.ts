import type { Payment } from '../api/invoice';

export const PAYMENT_NAMES: Record<Payment, string> = { cash: '現金', card: '刷卡', other: '其他' };
