import { defineTexts } from '../../../i18n';

export const holdTexts = defineTexts({
  en: {
    hold: 'Hold as a draft',
    confirm: 'Hold',
    noEarlierDate: 'A draft cannot keep an earlier date. Its invoice is dated when it is issued.',
    held: (total: string) => `Held under Drafts, with no number yet: ${total}`,
    heldButInvoiced:
      'Held, but this order already has an invoice. If it is the same sale, drop the draft.',
    unknown: 'The last sale may have been held',
    tryAgainHint: 'Do not ring it up again. Trying again makes no second draft.',
    lookHint: 'Look for it under Drafts before you ring it up again.',
    seeDrafts: 'See Drafts',
    clearAndSee: 'Clear, and see Drafts',
  },
  zh: {
    hold: '暫存，稍後開立',
    confirm: '暫存',
    noEarlierDate: '暫存發票不能使用較早的日期，發票日期以實際開立時為準。',
    held: (total) => `已存入暫存發票，尚未開立：${total}`,
    heldButInvoiced: '已暫存，但這個訂單編號已經開過發票。若是同一筆交易，請到「暫存發票」刪除。',
    unknown: '上一筆可能已經暫存',
    tryAgainHint: '請不要重新輸入。再試一次不會重複暫存。',
    lookHint: '重新輸入之前，請先到「暫存發票」確認。',
    seeDrafts: '查看暫存發票',
    clearAndSee: '清除並查看暫存發票',
  },
});
