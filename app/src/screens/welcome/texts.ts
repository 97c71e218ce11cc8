import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    title: 'Issue e-invoices from your own server',
    promise:
      'No middleman and no account. Your Turnkey uploads each invoice, and every number is accounted for.',
    connect: 'Connect my server',
    demo: 'Look around (demo data)',
    card: {
      fee: 'Fee per invoice',
      accounts: 'Accounts to open',
      collected: 'Data collected',
      total: 'Total',
    },
  },
  zh: {
    title: '用自己的伺服器\n開電子發票',
    promise: '不經加值中心，也不用註冊帳號。發票由您自己的 Turnkey 上傳，每個號碼都有交代。',
    connect: '連接我的伺服器',
    demo: '先逛逛（示範資料）',
    card: {
      fee: '每張手續費',
      accounts: '要註冊的帳號',
      collected: '被蒐集的資料',
      total: '總計',
    },
  },
});
