import { randomInt } from 'node:crypto';
import { json } from 'node:stream/consumers';
import type { InvoiceWarning, Sale } from '@einvoice/core/api/invoice';
import { FieldErrors } from '@einvoice/core/field-errors';
import type { Context } from '../../context';
import { postTo } from '../../http/outbound';
import { isRepeat, type Idempotency } from '../../idempotency/once';
import type { Settings } from '../../settings';

const PATIENCE_MS = 2000;
const SUCCESS = 200;
const BAD_APP_ID = 998;

type Service = NonNullable<Settings['codeCheck']>;

interface Question {
  field: 'carrierCode' | 'donationCode';
  form: Record<string, string>;
}

/** It comes with HTTP 200 even when the call has failed. */
interface Reply {
  code?: number | string;
  isExist?: string;
}

export const aboutBarcode = (barCode: string): Question => ({
  field: 'carrierCode',
  form: { action: 'bcv', barCode },
});

export const aboutDonationCode = (pCode: string): Question => ({
  field: 'donationCode',
  form: { action: 'preserveCodeCheck', pCode },
});

function* questionsAbout({ carrierType, carrierCode, donationCode }: Sale): Generator<Question> {
  if (carrierType === 'mobile' && carrierCode) yield aboutBarcode(carrierCode);
  if (donationCode) yield aboutDonationCode(donationCode);
}

async function post({ url, appId }: Service, { form }: Question): Promise<Reply> {
  const response = await postTo(url, {
    name: 'CODE_CHECK_URL',
    patienceMs: PATIENCE_MS,
    body: new URLSearchParams({ version: '1.0', ...form, TxID: String(randomInt(1e9)), appId }),
  });
  const reply = (await json(response.body).catch(() => null)) as Reply | null;
  if (response.ok && reply?.code) return reply;
  throw new Error(`CODE_CHECK_URL gave HTTP ${response.status}, without the check's reply.`);
}

/** Whether the code exists. Without a clear answer in time, it throws the reason. */
export async function codeExists(service: Service, question: Question): Promise<boolean> {
  const reply = await post(service, question);
  const code = Number(reply.code);
  if (code === SUCCESS && (reply.isExist === 'Y' || reply.isExist === 'N')) {
    return reply.isExist === 'Y';
  }
  throw new Error(
    code === BAD_APP_ID
      ? `The authority does not know CODE_CHECK_APP_ID, or has suspended it (code ${code}).`
      : `The authority did not check the code (code ${code}).`,
  );
}

/** Refuses a code that the authority does not know. Its silence only earns a warning. */
export async function verifyCodes(
  { store, settings, log }: Context,
  sale: Sale,
  idempotency: Idempotency | null,
): Promise<InvoiceWarning[]> {
  const service = settings.codeCheck;
  if (!service) return [];
  const questions = [...questionsAbout(sale)];
  if (questions.length === 0) return [];
  // A repeat gets its first invoice, whatever the authority says by now.
  if (idempotency && (await isRepeat(store, idempotency))) return [];

  const answers = await Promise.all(
    questions.map((question) =>
      codeExists(service, question).catch((err) => log.warn({ err }, 'A code was not checked')),
    ),
  );
  const errors = new FieldErrors();
  for (const { field } of questions.filter((_, index) => answers[index] === false)) {
    errors.add(field, 'code_not_found', 'The tax authority does not know this code.');
  }
  errors.refuseAny();
  return answers.includes(undefined) ? ['carrier_unverified'] : [];
}
