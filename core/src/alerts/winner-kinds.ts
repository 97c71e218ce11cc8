import { counted, type AlertDefinition } from './definition';

export const WINNER_ALERTS = {
  winner_list_missing: {
    severity: 'warning',
    en: {
      title: ({ period }) => `The list of winners for ${period} is missing or incomplete`,
      action:
        'Compare the Winners screen with the platform. Upload its whole list there, or say that nobody has won but those shown.',
    },
    zh: {
      title: ({ period }) => `尚未收到${period}完整的中獎清冊`,
      action:
        '請到平台核對，再到「中獎發票」上傳完整的清冊；若本期無人中獎，或沒有其他中獎人，請在該頁註明。',
    },
  },
  winner_list_unreadable: {
    severity: 'critical',
    en: {
      title: () => 'A list of winners cannot be read',
      action:
        'Winners may be missing. Get a sound copy from the platform, and upload it on the Winners screen. If none is missing, say so there.',
    },
    zh: {
      title: () => '中獎清冊無法讀取',
      action:
        '可能有中獎人被遺漏。請到平台下載完整的清冊，再到「中獎發票」上傳；若確定沒有遺漏，請在該處確認。',
    },
  },
  winners_not_notified: {
    severity: 'warning',
    en: {
      title: ({ count, period }) => `${counted(count, 'winner')} of ${period} could not be reached`,
      action: 'Correct the address and mail them again, or tell them another way and note that.',
    },
    zh: {
      title: ({ count, period }) => `${period}有 ${count} 位中獎人尚未通知`,
      action: '請更正信箱後重新寄送，或以其他方式通知後註記。',
    },
  },
  proofs_not_posted: {
    severity: 'warning',
    en: {
      title: ({ count, period }) =>
        `${counted(count, 'winning proof')} of ${period} must be posted`,
      action:
        'Print each original on the Winners screen, post it, and mark it as posted. Ask for any address that is missing.',
    },
    zh: {
      title: ({ count, period }) => `${period}有 ${count} 張中獎證明聯尚未寄出`,
      action: '請到「中獎發票」列印正本，寄出後註記為已寄出；尚未提供地址的，請聯絡中獎人。',
    },
  },
  proof_not_owed: {
    severity: 'critical',
    en: {
      title: ({ count, period }) =>
        `${counted(count, 'printed original')} of ${period} must not be used`,
      action:
        'The prize is no longer collected with this original, and you must repay it if it is collected wrongly. Destroy the original, or recall it if it was posted. Then cancel its print.',
    },
    zh: {
      title: ({ count, period }) => `${period}有 ${count} 張已列印的中獎證明聯不得兌獎`,
      action:
        '這筆獎金已不能憑這張正本領取，若遭溢領須由本店賠付。請銷毀正本；已寄出的請向中獎人收回，再取消這筆列印紀錄。',
    },
    detail: ({ subject }) => `The first is ${subject}.`,
  },
  winners_unknown: {
    severity: 'warning',
    en: {
      title: ({ count, period }) =>
        `${counted(count, 'winning number')} of ${period} came from another system`,
      action:
        'Find them on the Winners screen. Tell these members, and post their proofs, from the system that issued them.',
    },
    zh: {
      title: ({ count, period }) => `${period}有 ${count} 張中獎發票不是本系統開立的`,
      action: '請到「中獎發票」查看號碼，再由原開立系統通知會員並寄出證明聯。',
    },
  },
} satisfies Record<string, AlertDefinition>;
