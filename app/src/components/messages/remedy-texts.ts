import type { ResendReport } from '@einvoice/core/api/message';
import { defineTexts } from '../../i18n';

export const remedyTexts = defineTexts({
  en: {
    resend: 'Resend',
    resendAnyway: 'Resend anyway',
    resendDuplicate:
      'The platform says that it already has this. Resend only after you have cleared the duplicate there.',
    resendAll: 'Resend failed messages',
    resendAllConfirm: 'Resend all',
    resendAllText:
      'Fix the cause first. Each message is rebuilt with the current seller details. Duplicates are left out, since you need to check them on the platform.',
    resent: ({ resent, skipped }: ResendReport) =>
      `${resent} queued again.${skipped > 0 ? ` ${skipped} skipped as already on the platform.` : ''}`,
    settle: 'Settle by hand',
    settleConfirm: 'Settle',
    restate:
      'Change the reason if that is what was refused. A date that a wrong clock gave it is corrected too.',
    lookItUp: (reference: string) =>
      `Look ${reference} up on the platform first, and compare it with yours.`,
    whether: {
      question: 'What does the platform show?',
      answers: { there: 'It is there', missing: 'It is not there' },
    },
    whose: {
      question: 'Does the platform show this time and amount?',
      answers: { there: 'The same', missing: 'Another sale' },
    },
    markedUploaded:
      'It is marked as uploaded, and is not sent again. If the platform rejects it later, it shows as failed again.',
    note: 'Note',
    settled: 'Settled',
    missing: 'Not on the platform',
    sendAgain: (reference: string) =>
      `Mend the cause and resend ${reference}. Your books stay as they are.`,
    mayStillArrive: (reference: string, time: string) =>
      `${reference} may still be on its way. If it is not confirmed by ${time}, you can resend it.`,
    wait: 'Wait',
    abandonInstead: 'Abandon instead…',
    abandon: 'Abandon and void',
    abandoned: 'Abandoned',
    leavesReturn: {
      invoice: (amount: string, period: string) =>
        `The invoice is voided, and sales of ${amount} leave the return for ${period}.`,
      allowance: (amount: string, period: string) =>
        `The allowance is voided, and its refund of ${amount} leaves the return for ${period}.`,
    },
    ifAcceptedLater:
      'This cannot be undone. If the platform accepts it later, the server voids it there and alerts you.',
    issueAgain: 'Then issue the sale again',
  },
  zh: {
    resend: '重送',
    resendAnyway: '仍要重送',
    resendDuplicate: '平台回覆已經有這筆資料。請先在平台排除重複的資料，再重送。',
    resendAll: '重送全部失敗資料',
    resendAllConfirm: '全部重送',
    resendAllText:
      '請先排除失敗的原因。每筆資料都會以目前的營業人資料重新產生；重號的資料須先到平台查詢，不會重送。',
    resent: ({ resent, skipped }) =>
      `已排入重送 ${resent} 筆${skipped > 0 ? `，略過重號 ${skipped} 筆` : ''}。`,
    settle: '手動結案',
    settleConfirm: '結案',
    restate: '若是因為原因的文字被退回，請先修改。因伺服器時間錯誤而有誤的日期，也會一併更正。',
    lookItUp: (reference) => `請先到平台查詢 ${reference}，並核對內容。`,
    whether: { question: '平台上查得到嗎？', answers: { there: '查得到', missing: '查不到' } },
    whose: {
      question: '平台上的時間與金額相同嗎？',
      answers: { there: '相同', missing: '是另一筆交易' },
    },
    markedUploaded: '這筆資料會標示為已上傳，不再傳送。之後若被平台退回，會再顯示為上傳失敗。',
    note: '備註',
    settled: '已結案',
    missing: '平台上查不到',
    sendAgain: (reference) => `請排除原因後重送 ${reference}，帳務不會有任何變動。`,
    mayStillArrive: (reference, time) =>
      `${reference} 可能還在傳送途中。若到 ${time} 仍未收到確認，就可以重送。`,
    wait: '再等等',
    abandonInstead: '改為放棄上傳…',
    abandon: '放棄上傳並作廢',
    abandoned: '已放棄上傳',
    leavesReturn: {
      invoice: (amount, period) => `這張發票會作廢，${period}申報的銷售金額將減少 ${amount}。`,
      allowance: (amount, period) => `這張折讓單會作廢，${period}申報的折讓金額將減少 ${amount}。`,
    },
    ifAcceptedLater: '這個動作無法復原。平台之後若收下這筆資料，伺服器會自動送出作廢並提醒您。',
    issueAgain: '接著重新開立這筆交易',
  },
});
