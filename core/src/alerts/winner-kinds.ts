import { counted, type AlertDefinition } from './definition';

export const WINNER_ALERTS = {
  winner_list_missing: {
    severity: 'warning',
    en: {
      title: ({ period }) => `No list of winners has come for ${period}`,
      action:
        'Look on the platform. Upload its list on the Winners screen, or say there that nobody has won.',
    },
    zh: {
      title: ({ period }) => `尚未收到${period}的中獎清冊`,
      action: '請到平台查詢，再到「中獎發票」上傳清冊，或註明本期無人中獎。',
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
