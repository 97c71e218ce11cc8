import { defineTexts } from '../../i18n';

const proofs = (count: number): string => (count === 1 ? '1 proof' : `${count} proofs`);

export const batchTexts = defineTexts({
  en: {
    printAll: {
      invoices: (count: string) => `Print all (${count})`,
      winners: (count: string) => `Print all with an address (${count})`,
    },
    question: (count: number) => `Print ${proofs(count)}?`,
    takes: {
      invoices:
        'This prints the invoices that wait for paper, oldest first, whatever the list’s other filters.',
      winners:
        'This prints for the winners who need a proof and have given an address, in any period.',
    },
    eachGets:
      'Each gets its one original, then a detail slip with the order number and any address.',
    atMost: (limit: number, waiting: string) =>
      `${waiting} wait, and one batch takes up to ${limit}.`,
    oldest: (number: string, day: string) => `The oldest is ${number}, of ${day}.`,
    longAgo:
      'That is over a week ago. If a POS printed these proofs without recording them, do not go on: you would make second originals, and the shop repays a prize that two claim.',
    print: 'Print',
    preparing: 'Preparing the pages…',
    soFar: (count: number) => `${proofs(count)} so far`,
    printed: (count: number) => `${proofs(count)} printed`,
    list: (numbers: string[]) => numbers.join(', '),
    firstAndLast: (first: string, last: string) =>
      `The first is ${first}, and the last is ${last}.`,
    lookAtPaper: 'Did every proof come out whole?',
    moreWait: (waiting: string) => `Still waiting: ${waiting}. Answer this before you print more.`,
    stoppedAt: (number: string) => `The printer stopped at ${number}`,
    before: (count: number) => `It had taken ${proofs(count)} before that.`,
    isWhole: (number: string) =>
      `Did the proof of ${number}, the piece with the QR codes, come out whole?`,
    whole: 'Yes, it is whole',
    notWhole: 'No, it is not',
    slipMissing: (number: string) => `Is the detail slip of ${number} missing?`,
    slipAlone:
      'A slip alone goes through this device’s own print dialog. You can also read the address from it on screen.',
    openSlip: 'Print the slip alone',
    allCameOut: 'All came out',
    someDidNot: 'Not all came out',
    firstMissing: 'First proof that did not come out whole',
    orEarlier: 'If an earlier proof is missing too, choose that one',
    onlyProofs: 'The proof is the piece with the QR codes. A missing detail slip does not count',
    waitAgain: (count: number) => `${proofs(count)} will wait again, from this one to the end.`,
    twoOriginals:
      'Destroy any of them that you have. The shop repays a prize that two originals claim.',
    putBack: 'Put them back',
    undelivered:
      'The last batch did not reach this device. Put its invoices back, and then print them.',
    unfinished: (printer: string) =>
      `It is not known how far the last batch came on ${printer}. Trying again prints nothing twice.`,
  },
  zh: {
    printAll: {
      invoices: (count) => `全部列印（${count}）`,
      winners: (count) => `列印已填地址的發票（${count}）`,
    },
    question: (count) => `要列印 ${count} 張證明聯嗎？`,
    takes: {
      invoices: '會從最早的開始，列印所有待列印的發票，不受清單上其他篩選條件影響。',
      winners: '會列印各期尚未印出、且已填寫收件地址的中獎發票。',
    },
    eachGets: '每張發票印出一份正本，後面接著交易明細，上面有訂單編號與收件地址。',
    atMost: (limit, waiting) => `共有 ${waiting} 張待列印，一次最多 ${limit} 張。`,
    oldest: (number, day) => `最早的一張是 ${number}，${day} 開立。`,
    longAgo:
      '已經超過一週。如果 POS 已印過這些證明聯、只是沒有回報，請不要繼續：這會印出第二份正本，溢付的獎金須由店家賠付。',
    print: '列印',
    preparing: '正在準備列印…',
    soFar: (count) => `已送出 ${count} 張`,
    printed: (count) => `已列印 ${count} 張證明聯`,
    list: (numbers) => numbers.join('、'),
    firstAndLast: (first, last) => `第一張是 ${first}，最後一張是 ${last}。`,
    lookAtPaper: '每一張證明聯都完整印出了嗎？',
    moreWait: (waiting) => `還有 ${waiting} 張待列印，回答後才能繼續。`,
    stoppedAt: (number) => `印表機停在 ${number}`,
    before: (count) => `在這之前已送出 ${count} 張。`,
    isWhole: (number) => `${number} 的證明聯（有 QR Code 的那一張）完整印出了嗎？`,
    whole: '有，完整印出',
    notWhole: '沒有完整印出',
    slipMissing: (number) => `缺少 ${number} 的交易明細嗎？`,
    slipAlone: '單獨列印明細會使用這台裝置的列印視窗，也可以直接在畫面上查看明細上的收件地址。',
    openSlip: '只列印交易明細',
    allCameOut: '都印出來了',
    someDidNot: '有些沒印出來',
    firstMissing: '第一張沒有完整印出的證明聯',
    orEarlier: '如果更前面的證明聯也沒印出來，請改選那一張',
    onlyProofs: '證明聯是有 QR Code 的那一張，只缺交易明細的不算',
    waitAgain: (count) => `從這一張到最後，共 ${count} 張會恢復為待列印。`,
    twoOriginals: '其中如有已印出的，請先銷毀。重複列印正本而溢付的獎金，須由店家賠付。',
    putBack: '恢復為待列印',
    undelivered: '上一批的檔案沒有傳到這台裝置。請先恢復為待列印，再重新列印。',
    unfinished: (printer) => `還不確定上一批（${printer}）印到哪裡。再試一次不會重複列印。`,
  },
});
