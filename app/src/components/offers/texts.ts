import { defineTexts } from '../../i18n';

export const offerTexts = defineTexts({
  en: {
    title: 'Offered allowances',
    states: {
      waiting: 'Waiting for the buyer',
      agreed: 'Agreed',
      declined: 'Declined',
      withdrawn: 'Withdrawn',
      expired: 'Expired',
    },
    byMail: (address: string) => `The buyer is asked by mail, at ${address}.`,
    byHand: 'No mail reaches the buyer. Send them the link to their page, where they can agree.',
    withdraw: 'Withdraw',
    tooLate: 'Not withdrawn: it had just been answered, or had expired.',
    withdrawTitle: 'Withdraw this offer?',
    withdrawText: (amount: string) =>
      `The buyer can then no longer agree to it, and its ${amount} is no longer reserved.`,
  },
  zh: {
    title: '請買方確認的折讓',
    states: {
      waiting: '等待買方同意',
      agreed: '已同意',
      declined: '買方不同意',
      withdrawn: '已撤回',
      expired: '逾期未確認',
    },
    byMail: (address) => `以通知信請買方確認，收件信箱：${address}`,
    byHand: '買方收不到通知信，請把發票網頁的連結傳給對方確認。',
    withdraw: '撤回',
    tooLate: '沒有撤回：買方剛剛已經回覆，或已超過期限。',
    withdrawTitle: '要撤回這筆折讓嗎？',
    withdrawText: (amount) => `撤回後買方就無法同意，保留的 ${amount} 會回到可折讓餘額。`,
  },
});
