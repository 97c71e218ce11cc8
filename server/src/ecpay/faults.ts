import type { Role } from '@einvoice/core/api/key';
import { PROBLEM_STATUS, type Obstacle, type ProblemCode } from '@einvoice/core/api/problem';
import type { Refusal } from '@einvoice/core/refusal';
import { describeErrors, inEnglish } from './field-faults';

// Clients act on words in a message as well as on its code: 查無, 不存在, 重覆, 作廢過, 折讓過, 同意,
// 系統忙碌 and 金鑰, and one also on 已作廢, 已開立, 請稍後 and their like. So a message holds such a
// word only where it means it, and never repeats what a user has typed.

/** A "no" as ECPay's clients expect it. */
export class Fault extends Error {
  constructor(
    readonly rtnCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** Where ECPay has no code that clients know, ours is this plus the HTTP status that our API would give. */
const OWN_CODES = 9_100_000;

export const ownFault = (code: ProblemCode, message: string): Fault =>
  new Fault(OWN_CODES + PROBLEM_STATUS[code], message);

export const badInput = (message: string): Fault => ownFault('invalid_input', message);

const ROLE_NAMES: Record<Role, string> = {
  readonly: '僅供查詢',
  cashier: '收銀員',
  admin: '管理員',
};

export const needsRole = (role: Role): Fault =>
  ownFault('forbidden', `這項操作需要「${ROLE_NAMES[role]}」（${role}）權限的金鑰。`);

export const invoiceVoided = (): Fault => new Fault(5070453, '這張發票已被作廢過。');

const conflict = (message: string) => (): Fault => ownFault('void_not_allowed', message);

const OBSTACLES: Partial<Record<Obstacle, () => Fault>> = {
  voided: invoiceVoided,
  has_allowance: () => new Fault(5070450, '這張發票折讓過，請先作廢它的折讓單。'),
  has_offer: () => new Fault(5070450, '這張發票線上折讓過，還在等買方回覆，請先取消該筆折讓。'),
  admin_only: () => needsRole('admin'),
  filing_over: () => needsRole('admin'),
  period_over: conflict('這張發票的期別已經結束，請改開折讓單。'),
  period_filed: conflict('這張發票的期別已經申報，請改開折讓單。'),
  not_uploaded: conflict('平台尚未確認這張發票，上傳完成後才能註銷重開。'),
  original_printed: conflict('證明聯正本已經印出，不能註銷重開。請作廢後另開一張。'),
  replaced: conflict('這張發票作廢後已經重開，不能註銷重開。'),
  original_mailed: conflict('證明聯已經寄給買方，不能註銷重開。請作廢後另開一張。'),
};

export const KEEPS_TRYING = '伺服器會自動再試，請勿另外開立。';

const TRY_LATER = '系統忙碌，請稍後以相同的內容再試。';

const MESSAGES: Partial<Record<ProblemCode, string>> = {
  unavailable: TRY_LATER,
  server_error: TRY_LATER,
  clock_behind: '系統忙碌：伺服器的時鐘慢了，校正後才能開立。',
  database_behind: '系統忙碌：資料庫是從備份還原的，管理員核對後才能開立。',
  rate_limited: '這個位址送來太多錯誤的金鑰，請等一分鐘。',
  too_large: '請求超過 10 MB 的上限。',
};

export function faultOf({ code, message, extras }: Refusal): Fault {
  const { obstacle, errors, invoiceNumber } = extras;
  const known = obstacle && OBSTACLES[obstacle];
  if (known) return known();
  switch (code) {
    case 'no_numbers_available':
      return new Fault(5070350, '查無可使用字軌，請在 App 的「字軌」匯入或啟用本期的字軌。');
    case 'order_taken': {
      const holder = invoiceNumber ? `發票 ${invoiceNumber}` : '一張待開立的發票';
      return new Fault(5070357, `RelateNumber 重覆，它屬於${holder}。`);
    }
    case 'allowance_exceeds_remaining':
      return ownFault(code, `折讓金額超過剩餘可折讓的金額${inEnglish(message)}`);
    default:
      if (errors) return badInput(describeErrors(errors));
      return ownFault(code, MESSAGES[code] ?? `伺服器不接受這個請求${inEnglish(message)}`);
  }
}
