import type { EcpayCredentials } from '@einvoice/core/api/key';
import { MINUTE } from '@einvoice/core/time';
import type { ServerContext } from '../context';
import { readCredentials } from '../keys/ecpay-credentials';
import { createLookUp, type Admission } from '../keys/look-up';
import type { KeyRow } from '../store/api-keys';
import { decryptData } from './envelope';

const TRANS_MESSAGES = {
  104: 'Timestamp 與伺服器的時間相差超過 10 分鐘。',
  110: 'Data 解不開。請檢查金鑰（HashKey 與 HashIV）與加密方式，JSON 至多 100,000 個值。',
  111: 'Data 是空的。',
  115: '沒有這個 MerchantID 的金鑰，它可能已被撤銷。',
};

/** A fault in the envelope. It counts as a wrong key. */
export class EnvelopeFault extends Error {
  constructor(readonly transCode: keyof typeof TRANS_MESSAGES) {
    super(TRANS_MESSAGES[transCode]);
  }
}

/** As a stranger may have sent it. */
export interface Envelope {
  MerchantID?: unknown;
  RqHeader?: { Timestamp?: unknown; RqID?: unknown } | null;
  Data?: unknown;
}

export interface Opened extends Admission {
  credentials: EcpayCredentials;
  requestId: string;
  data: object;
}

const asText = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

export const merchantIdOf = (envelope?: Envelope | null): string =>
  /^\d{1,10}$/.exec(asText(envelope?.MerchantID))?.[0] ?? '';

/** Gives a function that opens an envelope, or throws its fault. */
export function createAdmission(
  server: ServerContext,
): (envelope?: Envelope | null) => Promise<Opened> {
  const { settings, clock } = server;
  const lookUp = createLookUp(server, 'merchantId', (keys, ids) =>
    keys.useBy('merchantId', ids, clock()),
  );
  const known = new WeakMap<KeyRow, EcpayCredentials>();

  return async (envelope) => {
    const admission = await lookUp(merchantIdOf(envelope));
    if (!envelope || !admission) throw new EnvelopeFault(115);
    const sentAt = Number(asText(envelope.RqHeader?.Timestamp)) * 1000;
    const isFresh = Math.abs(sentAt - clock().getTime()) <= 10 * MINUTE;
    if (!isFresh) throw new EnvelopeFault(104);
    if (!envelope.Data) throw new EnvelopeFault(111);

    const credentials = known.get(admission.key) ?? readCredentials(settings, admission.key);
    known.set(admission.key, credentials);
    const data = await decryptData(credentials, asText(envelope.Data));
    if (!data) throw new EnvelopeFault(110);
    return { ...admission, credentials, data, requestId: asText(envelope.RqHeader?.RqID) };
  };
}
