import type { PrinterFault } from '../api/problem';
import { worded } from './definition';

const PRINTER_FAULTS: Record<string, string | undefined> = {
  out_of_paper: '沒有紙了',
  cover_open: '的上蓋沒有關好',
  offline: '已停止，請檢查是否卡紙',
  busy: '還在列印先前的工作',
} satisfies Record<PrinterFault, string>;

/** About what the server connects to. */
export const SERVICE_FINDINGS = {
  turnkey_database_unset: worded(() => ({
    en: [
      'Not set up, so most verdicts come only the next night.',
      'Set TURNKEY_DATABASE_URL, as docs/operators/turnkey.md describes.',
    ],
    zh: [
      '尚未設定，多數上傳結果要到隔天凌晨才會知道。',
      '請依手冊的 Turnkey 一章設定 TURNKEY_DATABASE_URL。',
    ],
  })),
  turnkey_database_failed: worded<'cause'>(({ cause }) => ({
    en: [cause, 'Check TURNKEY_DATABASE_URL, and that its user may read the three log tables.'],
    zh: [`無法讀取：${cause}`, '請檢查 TURNKEY_DATABASE_URL，並確認該帳號可以讀取三個紀錄資料表。'],
  })),
  turnkey_database_ready: worded(() => ({
    en: ['Its three log tables can be read.'],
    zh: ['三個紀錄資料表都可以讀取。'],
  })),
  mail_failed: worded<'cause'>(({ cause }) => ({
    en: [
      cause,
      "Check SMTP_URL's host, user and password. Port 465 takes smtps://, and 587 smtp://.",
    ],
    zh: [
      `無法登入郵件伺服器：${cause}`,
      '請檢查 SMTP_URL 的主機、帳號與密碼。連接埠 465 用 smtps://，587 用 smtp://。',
    ],
  })),
  mail_ready: worded(() => ({
    en: ['The mail server lets us in. Nothing was sent.'],
    zh: ['可以登入郵件伺服器。這項檢查不會寄信。'],
  })),
  mail_unset: worded(() => ({
    en: ['Alerts show only in the app.', 'Set SMTP_URL, MAIL_FROM and ALERT_EMAIL.'],
    zh: ['提醒只會顯示在 App 裡。', '請設定 SMTP_URL、MAIL_FROM 與 ALERT_EMAIL。'],
  })),
  alert_address_unset: worded(() => ({
    en: ['Alerts show only in the app.', 'Set ALERT_EMAIL.'],
    zh: ['提醒只會顯示在 App 裡。', '請設定 ALERT_EMAIL。'],
  })),
  code_check_unset: worded(() => ({
    en: ['Not set up, so only the format of a code is checked.'],
    zh: ['未設定，只會檢查格式。'],
  })),
  code_check_failed: worded<'cause'>(({ cause }) => ({
    en: [
      cause,
      "Check CODE_CHECK_URL and CODE_CHECK_APP_ID, and that the platform has this machine's IP address.",
    ],
    zh: [
      `無法向財政部驗證：${cause}`,
      '請檢查 CODE_CHECK_URL 與 CODE_CHECK_APP_ID，並確認已向平台登記這台主機的 IP 位址。',
    ],
  })),
  code_check_ready: worded(() => ({
    en: ['The authority accepts the app ID.'],
    zh: ['財政部接受這組 AppID。'],
  })),
  printers_unset: worded(() => ({
    en: ['None is set up.'],
    zh: ['未設定網路印表機。'],
  })),
  printer_failed: worded<'name' | 'address' | 'fault' | 'cause'>(
    ({ name, address, fault, cause }) => ({
      en: [cause, `If it is not at ${address}, correct PRINTERS.`],
      zh: [
        `印表機「${name}」${PRINTER_FAULTS[fault] ?? '沒有回應，請檢查電源與網路線'}。`,
        `如果它的位址不是 ${address}，請更正 PRINTERS。`,
      ],
    }),
  ),
  printer_ready: worded<'name'>(({ name }) => ({
    en: [`Printer "${name}" answers.`],
    zh: [`印表機「${name}」有回應。`],
  })),
};
