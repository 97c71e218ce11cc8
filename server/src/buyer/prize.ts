import type { FieldError } from '@einvoice/core/api/problem';
import type { PostalAddress } from '@einvoice/core/api/winner';
import { taiwanDate } from '@einvoice/core/time';
import { ADDRESS_LIMITS } from '@einvoice/core/winners/address';
import {
  hasLapsed,
  isBuyersPrize,
  isOwedProof,
  winnerMayGiveAddress,
} from '@einvoice/core/winners/duties';
import { html, type Html } from '../html/html';
import { addressFacts, HOW_TO_CLAIM, prizeFacts } from '../notices/facts';
import type { WinnerRow } from '../store/winners';
import { factList, field, notice } from './parts';

export interface AddressEntry {
  typed: PostalAddress;
  errors: FieldError[];
}

const FIELDS = [
  { name: 'recipient', label: '收件人', autocomplete: 'name' },
  { name: 'address', label: '郵寄地址（含郵遞區號）', autocomplete: 'street-address' },
  { name: 'phone', label: '聯絡電話', autocomplete: 'tel', type: 'tel', optional: true },
] as const;

const ERRORS: Partial<Record<FieldError['code'], string>> = {
  required: '請填寫這個欄位。',
  invalid_format: '請填寫可以收掛號信的地址，而不是電子郵件。',
  too_long: '字數太多，請縮短。',
  invalid_character: '含有無法使用的字元，請重新輸入。',
};

function addressForm(path: string, values: PostalAddress | null, errors: FieldError[] = []): Html {
  const fields = FIELDS.map((each) => {
    const error = errors.find(({ field }) => field === each.name);
    return field({
      ...each,
      maxLength: ADDRESS_LIMITS[each.name],
      value: values?.[each.name],
      error: error && ERRORS[error.code],
    });
  });
  return html`<form method="post" action="${path}">
    ${fields}<button class="main">送出收件資料</button>
  </form>`;
}

function posting(winner: WinnerRow, path: string, now: Date, entry?: AddressEntry): Html {
  const { postTo, postedAt } = winner;
  const address = postTo && factList(addressFacts(postTo));
  if (postedAt)
    return html`${notice('good', `證明聯已於 ${taiwanDate(postedAt)} 寄出。`)}${address}`;
  if (!winnerMayGiveAddress(winner, now)) {
    return html`${notice('good', '證明聯已經印好，即將寄出。如需更改地址，請盡快與本店聯絡。')}${address}`;
  }
  if (entry) return addressForm(path, entry.typed, entry.errors);
  if (!address) return addressForm(path, null);
  return html`${notice('good', '已收到您的收件資料，我們會盡快寄出。')}${address}
    <details>
      <summary>修改收件資料</summary>
      ${addressForm(path, postTo)}
    </details>`;
}

export function prizeSection(
  winner: WinnerRow,
  path: string,
  now: Date,
  entry?: AddressEntry,
): Html | null {
  if (!isBuyersPrize(winner)) return null;
  const isOver = winner.claim !== 'paid' && hasLapsed(winner, now);
  return html`<section>
    <h2>恭喜，這張發票中獎了！</h2>
    ${factList(prizeFacts(winner))}
    <p>${isOver ? '領獎期間已經結束。' : HOW_TO_CLAIM[winner.claim]}</p>
    ${isOwedProof(winner, now) && posting(winner, path, now, entry)}
  </section>`;
}
