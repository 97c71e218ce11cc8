import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    title: 'Proof Preview',
    document: 'Document',
    documents: { proof: 'Proof copy', detail: 'Transaction detail', a4: 'A4 form' },
    nextCopy: {
      original: 'Printing, saving or sharing uses the one original.',
      prize:
        'This invoice has won. Printing, saving or sharing uses the one original that claims the prize.',
      reprint: 'The original has been printed. Further copies are titled 補印 (reprint).',
      copy: 'This invoice is not meant for paper, so its copy cannot claim a prize.',
      donated:
        'This invoice was donated. Give the donor the transaction detail, since the proof’s codes hold the whole number.',
      voided: 'This invoice is voided, and its copies say so.',
      sample: 'This is a sample. Your own server draws each invoice’s real proof.',
    },
    readOnly: 'This key is read only, so it cannot print, save or share a proof.',
    withDetail: 'Also print the transaction detail',
    print: 'Print',
    savePdf: 'Save PDF',
    savePng: 'Save PNG',
    share: 'Share',
  },
  zh: {
    title: '證明聯預覽',
    document: '文件',
    documents: { proof: '證明聯', detail: '交易明細', a4: 'A4 格式' },
    nextCopy: {
      original: '正本只有一份，列印、儲存或分享都算印出正本。',
      prize: '這張發票中獎了。可兌獎的正本只有一份，列印、儲存或分享都算印出正本。',
      reprint: '正本已經印出，之後都會標示「補印」。',
      copy: '這張是雲端發票，印出的副本不得兌獎。',
      donated: '這張發票已捐贈。證明聯的條碼含完整號碼，請改給捐贈人交易明細。',
      voided: '這張發票已作廢，印出時會標示「作廢」。',
      sample: '這是樣張。連接自己的伺服器後，才會產生每張發票的證明聯。',
    },
    readOnly: '這組金鑰只能查詢，不能列印、儲存或分享證明聯。',
    withDetail: '一併列印交易明細',
    print: '列印',
    savePdf: '儲存 PDF',
    savePng: '儲存 PNG',
    share: '分享',
  },
});
