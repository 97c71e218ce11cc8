import { defineTexts } from '../../i18n';

export const withdrawalTexts = defineTexts({
  en: {
    title: 'Invoices voided before upload',
    open: {
      withdraw:
        'Should such an invoice still go to the platform? Ask your accountant. Until you answer, it is withdrawn.',
      report:
        'Should such an invoice still go to the platform? Ask your accountant. Until you answer, it is uploaded with its void.',
    },
    inEffect: {
      withdraw: 'They are withdrawn, and their numbers reported as blank.',
      report: 'They are uploaded, and then their voids.',
    },
    bySetting: (effect: string, value: string) =>
      `${effect} The server’s setting VOID_BEFORE_PICKUP=${value} decides this. To choose here, remove it and restart the server.`,
    answer: 'Answer the question',
    change: 'Change the answer',
    dialogTitle: 'A question for your accountant',
    question:
      'An invoice is voided minutes after it was issued, before it has been sent. May its number be reported as blank, or must the invoice and its void both be uploaded?',
    copy: 'Copy the question',
    copied: 'Copied',
    options: {
      withdraw: {
        label: 'Withdraw it, and report the number as blank',
        detail:
          'The platform never sees the invoice. We know of no rule that expressly allows this.',
      },
      report: {
        label: 'Upload the invoice, and then its void',
        detail: 'The platform has both, and the number is filed as voided.',
      },
    },
    eitherWay:
      'Either way the number is never used again, and your own records keep the invoice. The answer holds for voids from now on.',
    save: 'Save',
  },
  zh: {
    title: '上傳前就作廢的發票',
    open: {
      withdraw: '這種發票還要不要上傳？請先問記帳士。回答之前會直接撤回，不上傳。',
      report: '這種發票還要不要上傳？請先問記帳士。回答之前會照常上傳開立與作廢。',
    },
    inEffect: {
      withdraw: '直接撤回，號碼列為空白未使用。',
      report: '照常上傳開立與作廢兩筆資料。',
    },
    bySetting: (effect, value) =>
      `${effect}這是由伺服器的設定 VOID_BEFORE_PICKUP=${value} 決定的；想改在這裡選擇，請移除該設定並重新啟動伺服器。`,
    answer: '回答問題',
    change: '修改答案',
    dialogTitle: '請問您的記帳士',
    question:
      '發票開立後、尚未上傳前即作廢，該號碼可以列為空白未使用，還是必須上傳開立與作廢兩筆資料？',
    copy: '複製問題',
    copied: '已複製',
    options: {
      withdraw: {
        label: '直接撤回，號碼列為空白未使用',
        detail: '平台不會收到這張發票。我們沒有查到明文允許這樣做的規定。',
      },
      report: {
        label: '照常上傳開立與作廢',
        detail: '平台會收到兩筆資料，號碼以作廢申報。',
      },
    },
    eitherWay:
      '無論選哪一種，號碼都不會再使用，店裡也會保留這張發票的紀錄。答案適用於之後作廢的發票。',
    save: '儲存',
  },
});
