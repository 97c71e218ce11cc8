import { taiwanTime } from '@einvoice/core/time';
import { factList, field, notice } from '../../buyer/parts';
import { html, type Html } from '../../html/html';
import { facts } from '../../notices/facts';
import type { MemberCarrier } from '../../store/invoices/invoices';
import type { LinkingToken } from '../../store/linking-tokens';
import type { PlatformForm } from '../protocol';
import { requestName } from '../tokens';
import { hiddenFields } from './parts';

const carrierFacts = ({ id, memberId }: MemberCarrier): Html | false =>
  factList(facts({ 會員編號: memberId, 載具號碼: id }));

const WRONG_CODE =
  '確認碼不正確。每次申請的確認碼都不同：如果顯示確認碼的網頁上是另一個申請代號，請改開主旨有那個代號的信。';

const codeField = (platformToken: string, wrongCode?: string): Html =>
  html`${field({
      name: 'code',
      label: `${requestName(platformToken)} 的確認碼（4 位數字）`,
      type: 'tel',
      autocomplete: 'off',
      maxLength: 4,
      value: wrongCode,
      error: wrongCode === undefined ? undefined : WRONG_CODE,
    })}
    <small>確認碼在您剛才輸入信箱的網頁上。找不到的話，請回到財政部平台重新開始。</small>
    <small>如果號碼是別人給您的，請勿輸入，否則獎金會歸對方。</small>`;

const nextCarrier = ({ carrierIds }: LinkingToken): Html | false =>
  carrierIds.length > 1 &&
  html`<p>要歸戶其他載具，請在這個完成後，回到財政部平台再申請一次，並輸入同一個信箱。</p>`;

const choice = ({ id, memberId }: MemberCarrier): Html =>
  html`<button name="carrier" value="${id}">
    ${memberId ? `會員編號 ${memberId} 的發票` : '只留信箱的發票'}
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
    <form method="post">
      ${token.platformToken && codeField(token.platformToken, wrongCode)}${choices(carriers)}
    </form>
    ${nextCarrier(token)}`;

const toPlatform = ({ action, fields }: PlatformForm): Html =>
  html`<form method="post" action="${action}">
    ${hiddenFields(fields)}<button class="main">前往財政部平台</button>
  </form>`;

export const departureForm = (
  token: LinkingToken,
  carrier: MemberCarrier,
  form: PlatformForm,
): Html =>
  html`${notice('good', '已確認您的身分，還差最後一步。')} ${carrierFacts(carrier)}
    <p>
      請在 ${taiwanTime(token.expiresAt).slice(0, 5)}
      以前到財政部電子發票整合服務平台${token.platformToken ? '完成歸戶。如果平台已顯示完成，就不必再按。' : '，用手機條碼登入，完成歸戶。'}
    </p>
    ${toPlatform(form)}${nextCarrier(token)}`;

/** The platform does not tell us how a start of its own has ended, so this must suit either end. */
export const usedLink = (token: LinkingToken, carrier: MemberCarrier, form: PlatformForm): Html =>
  html`${notice('good', '這個連結已經用過，歸戶結果請到財政部平台查看。')} ${carrierFacts(carrier)}
    <p>如果平台已顯示完成，就不必再做一次。</p>
    ${nextCarrier(token)}
    <details>
      <summary>確認身分後，還沒有前往平台？</summary>
      ${toPlatform(form)}
    </details>`;
