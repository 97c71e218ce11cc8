import { counted, type AlertDefinition } from './definition';

export const MAIL_ALERTS = {
  mail_refused: {
    severity: 'warning',
    en: {
      title: ({ count }) => `Mail about ${counted(count, 'invoice')} was refused`,
      action: 'Open each invoice, correct the address and send its mail again.',
    },
    zh: {
      title: ({ count }) => `${count} 張發票的通知信遭退回`,
      action: '請開啟這些發票，更正信箱後重新寄送。',
    },
  },
  mail_delayed: {
    severity: 'warning',
    en: {
      title: () => 'The mail server is not taking mail',
      action: 'Run “cli doctor” on the server. Waiting mail is tried for three days.',
    },
    zh: {
      title: () => '郵件伺服器目前無法寄信',
      action: '請在伺服器上執行「cli doctor」。尚未寄出的信會持續重試三天。',
    },
  },
} satisfies Record<string, AlertDefinition>;
