import { acceptMailRequest } from '@einvoice/core/invoices/buyer';
import type { Settings } from '../settings';
import type { InvoiceHead } from '../store/invoices/columns';
import type { Answer } from './call';
import { badInput, ownFault } from './faults';

// A client asks for mail with E, for SMS with S, and for both with A.

export function refuseSms(channel?: string): void {
  if (channel === 'S') throw badInput('本伺服器不支援簡訊（SMS）通知，請改用電子郵件（E）。');
}

export const noteOnSms = (channel?: string): Answer =>
  channel === 'A' ? { RtnMsg: '成功，但本伺服器不支援簡訊（SMS），只寄電子郵件' } : {};

export function requireMail({ mail }: Settings): void {
  if (!mail)
    throw ownFault('setting_missing', '伺服器尚未設定電子郵件（SMTP_URL），不能寄送通知。');
}

/** Those that are asked for, or else the invoice's. Any buyer may have several here, as a business may. */
export const recipients = ({ buyerEmail }: InvoiceHead, asked?: string): string =>
  acceptMailRequest({ type: 'B2B', buyerEmail }, { to: asked });
