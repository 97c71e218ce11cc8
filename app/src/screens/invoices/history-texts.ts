import { defineTexts } from '../../i18n';

export const historyTexts = defineTexts({
  en: {
    title: 'History',
    events: {
      invoice: {
        issued: 'Invoice created',
        voided: 'Invoice voided',
        annulled: 'Invoice annulled',
      },
      allowance: { issued: 'Allowance given', voided: 'Allowance voided' },
      offer: {
        waiting: 'Allowance offered',
        agreed: 'The buyer agreed to the offer',
        declined: 'The buyer declined the offer',
        withdrawn: 'Offer withdrawn',
        expired: 'Offer expired',
      },
      print: { original: 'Original printed', reprint: 'Reprinted', cancelled: 'Print cancelled' },
      mail: { requested: 'Mail requested', sent: 'Mail sent', refused: 'Mail refused' },
      prize: {
        won: 'Won in the lottery',
        notified: 'Winner told',
        addressed: 'Postal address given',
        posted: 'Proof posted',
        unposted: 'Proof marked as not posted',
      },
    },
    allowancePrinted: 'Allowance slip printed',
    consent: (how: string) => `How the buyer agreed: ${how}`,
  },
  zh: {
    title: '異動紀錄',
    events: {
      invoice: { issued: '發票開立', voided: '發票作廢', annulled: '發票註銷' },
      allowance: { issued: '折讓開立', voided: '折讓作廢' },
      offer: {
        waiting: '請買方確認折讓',
        agreed: '買方同意折讓',
        declined: '買方不同意折讓',
        withdrawn: '撤回待確認的折讓',
        expired: '折讓逾期未確認',
      },
      print: { original: '列印正本', reprint: '補印', cancelled: '取消列印' },
      mail: { requested: '要求寄送通知信', sent: '通知信已寄出', refused: '通知信遭退回' },
      prize: {
        won: '發票中獎',
        notified: '已通知中獎人',
        addressed: '已填寫收件地址',
        posted: '證明聯已寄出',
        unposted: '證明聯改回未寄出',
      },
    },
    allowancePrinted: '列印折讓單',
    consent: (how) => `買方同意方式：${how}`,
  },
});
