import { defineTexts } from '../../i18n';

export const printTexts = defineTexts({
  en: {
    printOn: (printer: string) => `Print on ${printer}`,
    printing: (printer: string) => `Printing on ${printer}…`,
    outcome: {
      recorded: 'Recorded as printed.',
      sent: 'Sent to the printer.',
      unknown: 'The printer did not confirm. Did paper come out?',
      cancelled: 'Not counted as printed.',
    },
    lastPrint: (at: string, by: string | null) => `Last print: ${at}${by ? `, by ${by}` : ''}`,
    adminTakesBack:
      'Only an administrator can take back a print that is another till’s, or over an hour old.',
    askOriginal: 'Did the original come out?',
    originalWas: (at: string, by: string | null) =>
      `It was recorded on ${at}${by ? `, by ${by}` : ''}.`,
    twoOriginals:
      'If none came out, the next print is the original again. The shop repays a prize that two originals claim.',
    originalCameOut: 'It came out',
    noneCameOut: 'None came out',
    itPrinted: 'It printed',
    nothingCameOut: 'Nothing came out',
    inBatch: {
      question:
        'Did the proof, the piece with the QR codes, come out whole? A missing detail slip does not count.',
      itPrinted: 'The proof is whole',
      nothingCameOut: 'No whole proof came out',
    },
  },
  zh: {
    printOn: (printer) => `列印（${printer}）`,
    printing: (printer) => `正在列印（${printer}）…`,
    outcome: {
      recorded: '已記錄這次列印。',
      sent: '已送到印表機。',
      unknown: '印表機沒有回報結果，請確認是否已經出紙。',
      cancelled: '這次不算列印。',
    },
    lastPrint: (at, by) => `上次列印：${at}${by ? `（${by}）` : ''}`,
    adminTakesBack: '其他裝置的列印，或超過一小時的列印，只有管理員可以取消。',
    askOriginal: '正本有印出來嗎？',
    originalWas: (at, by) => `正本已在 ${at} ${by ? `由 ${by} ` : ''}列印或儲存。`,
    twoOriginals: '如果都沒有印出來，下一次會再印出正本。重複列印正本而溢付的獎金，須由店家賠付。',
    originalCameOut: '正本有印出來',
    noneCameOut: '都沒有印出來',
    itPrinted: '有印出來',
    nothingCameOut: '沒有印出來',
    inBatch: {
      question: '證明聯（有 QR Code 的那一張）完整印出了嗎？只缺交易明細的不算。',
      itPrinted: '證明聯完整印出',
      nothingCameOut: '證明聯沒有完整印出',
    },
  },
});
