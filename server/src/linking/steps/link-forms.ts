import { taiwanTime } from '@einvoice/core/time';
import { factList, field, notice } from '../../buyer/parts';
import { html, type Html } from '../../html/html';
import { facts } from '../../notices/facts';
import type { MemberCarrier } from '../../store/invoices/invoices';
import type { LinkingToken } from '../../store/linking-tokens';
import type { PlatformForm } from '../protocol';
import { hiddenFields } from './parts';

const carrierFacts = ({ id, memberId }: MemberCarrier): Html | false =>
  factList(facts({ 會員編號: memberId, 載具號碼: id }));

const codeField = (wrongCode?: string): Html =>
  html`${field({
      name: 'code',
      label: '確認碼（4 位數字）',
      type: 'tel',
      autocomplete: 'off',
      maxLength: 4,
      value: wrongCode,
      error: wrongCode === undefined ? undefined : '確認碼不正確，請再看一次。',
    })}
    <small
      >確認碼在您剛才輸入電子郵件的網頁上。如果號碼是別人給您的，請勿輸入，否則獎金會歸對方。</small
    >`;

const choice = ({ id, memberId }: MemberCarrier): Html =>
  html`<button name="carrier" value="${id}">
    ${memberId ? `會員編號 ${memberId} 的發票` : '只留電子郵件的發票'}
  </button>`;

function choices(carriers: MemberCarrier[]): Html {
  const [only, other] = carriers;
  if (only && !other) {
    return html`<button class="main" name="carrier" value="${only.id}">確認歸戶</button>`;
  }
  // Enter presses a form's first button, which would choose for the buyer.
  return html`<button disabled hidden></button>
    <p>您在本店有 ${carriers.length} 個載具，一次可以歸戶一個。請選擇：</p>
    ${carriers.map(choice)}`;
}

export const confirmForm = (
  token: LinkingToken,
  carriers: MemberCarrier[],
  wrongCode?: string,
): Html =>
  html`<p>歸戶後，這個會員載具的發票和獎金，都會歸到您在財政部平台登入的手機條碼。</p>
    <form method="post">${token.platformToken && codeField(wrongCode)}${choices(carriers)}</form>`;

export const departureForm = (
  { platformToken, expiresAt }: LinkingToken,
  carrier: MemberCarrier,
  { action, fields }: PlatformForm,
): Html =>
  html`${notice('good', '已確認您的身分，還差最後一步。')} ${carrierFacts(carrier)}
    <p>
      請在 ${taiwanTime(expiresAt).slice(0, 5)}
      以前到財政部電子發票整合服務平台${platformToken ? '完成歸戶，結果會顯示在平台上。' : '，用手機條碼登入，完成歸戶。'}
    </p>
    <form method="post" action="${action}">
      ${hiddenFields(fields)}<button class="main">前往財政部平台</button>
    </form>`;
