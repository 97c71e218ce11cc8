import { randomInt } from 'node:crypto';
import type { Sale } from '@einvoice/core/api/invoice';
import { Faults } from '@einvoice/core/faults';
import type { Context } from '../../context';
import { findReceipts } from '../../http/idempotency';
import type { Settings } from '../../settings';
import type { Order } from './batch';

const PATIENCE_MS = 2000;

type Service = NonNullable<Settings['codeCheck']>;

interface Question {
  field: 'carrierCode' | 'donationCode';
  form: Record<string, string>;
}

function* questionsAbout({ carrierType, carrierCode, donationCode }: Sale): Generator<Question> {
  if (carrierType === 'mobile' && carrierCode) {
    yield { field: 'carrierCode', form: { action: 'bcv', barCode: carrierCode } };
  }
  if (donationCode) {
    yield { field: 'donationCode', form: { action: 'preserveCodeCheck', pCode: donationCode } };
  }
}

/** Whether the code exists, or undefined if the authority gave no clear answer in time. */
async function exists({ url, appId }: Service, { form }: Question): Promise<boolean | undefined> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ version: '1.0', ...form, TxID: String(randomInt(1e9)), appId }),
      redirect: 'error',
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const { code, isExist } = (await response.json()) as { code: unknown; isExist: unknown };
    const answered = response.ok && String(code) === '200' && (isExist === 'Y' || isExist === 'N');
    return answered ? isExist === 'Y' : undefined;
  } catch {
    return undefined;
  }
}

/** Refuses a code that the authority does not know. Its silence only earns a warning. */
export async function verifyCodes({ db, settings }: Context, order: Order): Promise<Order> {
  const service = settings.codeCheck;
  if (!service) return order;
  const questions = [...questionsAbout(order.sale)];
  if (questions.length === 0) return order;
  // A repeat gets its first invoice, whatever the authority says by now.
  if ((await findReceipts(db, [order.submission])).length > 0) return order;

  const answers = await Promise.all(questions.map((question) => exists(service, question)));
  const faults = new Faults();
  for (const { field } of questions.filter((_, index) => answers[index] === false)) {
    faults.add(field, 'code_not_found', 'The tax authority does not know this code.');
  }
  faults.refuseAny();
  if (!answers.includes(undefined)) return order;
  return { ...order, warnings: [...order.warnings, 'carrier_unverified'] };
}
