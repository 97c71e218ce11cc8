import type { AlertDefinition } from '../alerts/definition';
import { ALERT_KINDS } from '../alerts/kinds';
import type { AlertKind } from '../api/alert';
import { rocPeriodLabel } from '../period';
import { platformInChinese, worded } from './definition';

/** About a seller, its numbers and its figures. */
export const BOOK_FINDINGS = {
  first_seller: worded<'name' | 'taxId' | 'platform'>(({ name, taxId, platform }) => ({
    en: [`${name} (${taxId}), on the ${platform} platform.`],
    zh: [`${name}（${taxId}），使用${platformInChinese(platform)}。`],
  })),
  first_seller_unregistered: worded(() => ({
    en: ['The filing file needs your 稅籍編號.', 'Set SELLER_TAX_REGISTRATION.'],
    zh: ['媒體申報檔需要稅籍編號。', '請設定 SELLER_TAX_REGISTRATION。'],
  })),
  further_seller: worded<'name' | 'headTaxId' | 'retiredAt'>(({ name, headTaxId, retiredAt }) => ({
    en: [`${name}${headTaxId && `, a branch of ${headTaxId}`}${retiredAt && ', retired'}.`],
    zh: [`${name}${headTaxId && `，總機構為 ${headTaxId}`}${retiredAt && '，已停用'}。`],
  })),
  further_seller_unregistered: worded<'taxId'>(({ taxId }) => ({
    en: [
      'The filing file needs its 稅籍編號.',
      `Run "sellers change ${taxId} --tax-registration NUMBER".`,
    ],
    zh: [
      '媒體申報檔需要稅籍編號。',
      `請執行「sellers change ${taxId} --tax-registration 稅籍編號」。`,
    ],
  })),
  secrets_readable: worded(() => ({
    en: ['SECRET_KEY reads them all.'],
    zh: ['SECRET_KEY 可以解開全部的金鑰。'],
  })),
  numbers_left: worded<'period' | 'count'>(({ period, count }) => ({
    en: [`Period ${period} has ${count} numbers left.`],
    zh: [`${rocPeriodLabel(period)}還有 ${count} 個號碼。`],
  })),
  tracks_await_upgrade: worded(() => ({
    en: ['They are checked after the upgrade.', 'Start the server, and run this again.'],
    zh: ['升級後才能檢查。', '請啟動伺服器後再檢查一次。'],
  })),
  tracks_await_start: worded(() => ({
    en: ['There are none yet.', 'Start the server, and import them under Tracks.'],
    zh: ['還沒有字軌。', '請啟動伺服器，再到「字軌」匯入。'],
  })),
  tallies_differ: worded<'period'>(({ period }) => ({
    en: [
      `The figures of period ${period} differ from its invoices and allowances.`,
      'Run the command "tallies rebuild".',
    ],
    zh: [`${rocPeriodLabel(period)}的統計數字與發票、折讓不符。`, '請執行「tallies rebuild」。'],
  })),
  books_agree: worded(() => ({
    en: ['The figures agree with the invoices, and no number is missing.'],
    zh: ['統計數字與發票相符，也沒有去向不明的號碼。'],
  })),
  /** What an alert says too, in that alert's words. */
  alert: worded<'kind' | 'count' | 'period' | 'subject' | 'message' | 'action'>(
    ({ kind, count, period, subject, message, action }) => {
      const zh = (ALERT_KINDS[kind as AlertKind] as AlertDefinition | undefined)?.zh;
      const title = zh?.title({ count, period: period && rocPeriodLabel(period) }) ?? message;
      return {
        en: [message, action],
        zh: [subject ? `${title}：${subject}` : `${title}。`, zh?.action ?? action],
      };
    },
  ),
};
