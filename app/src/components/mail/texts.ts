import { defineTexts } from '../../i18n';

export const mailTexts = defineTexts({
  en: {
    title: 'Mail',
    states: {
      none: 'No record of mail',
      requested: 'Being sent',
      sent: 'Sent',
      deferred: 'Being tried again',
      refused: 'Refused',
    },
    causes: {
      noSuchAddress: 'The address does not exist.',
      mailboxFull: 'The mailbox is full.',
      notAllowed: 'The shop’s own mail server would not send it, so the address may be right.',
    },
    endsOldLink:
      'If the old address was mailed, correcting it ends that link, and removes any postal address given through it.',
    staysInCarrier: 'The invoice stays in the old address’s member carrier',
    correctionMoves:
      'Only a correction moves it. Ask an administrator to press “Annul and reissue”, then “Correct the content”, within this period.',
    tooLateToMove: 'Only a correction could move it, and its period is over.',
    originalGone: 'The only original has already gone',
    postedTo: (whom: string) =>
      `It was posted to ${whom}. A new e-mail address does not change that.`,
    postedWithoutAddress:
      'It is marked as posted, with no address. The invoice’s history shows any that it had.',
    send: 'Send by mail',
    sendAgain: 'Send again',
    confirm: 'Send',
    queued: 'The mail is on its way',
    laterMail: 'Later mail about this invoice goes here too',
    inDemo: 'The demo only pretends to send it.',
    refused: 'Mail to the buyer was refused',
    correct: 'Correct the address',
    giveUp: 'Give up',
    giveUpTitle: 'Give up on this mail?',
    giveUpText: 'The alert goes, and the buyer is left without it. You can still send it later.',
  },
  zh: {
    title: '通知信',
    states: {
      none: '尚無寄送紀錄',
      requested: '寄送中',
      sent: '已寄出',
      deferred: '重試中',
      refused: '遭退回',
    },
    causes: {
      noSuchAddress: '這個信箱不存在。',
      mailboxFull: '對方的信箱已滿。',
      notAllowed: '店家自己的郵件伺服器拒絕寄出，買方的信箱不一定有誤。',
    },
    endsOldLink: '如果已寄信到原信箱，更正後原本的連結會失效，透過該連結填寫的收件地址也會移除。',
    staysInCarrier: '發票仍會存在原信箱的會員載具',
    correctionMoves:
      '只有更正內容才能改存到新信箱的載具。請管理員在本期內按「註銷重開」，再按「更正內容」。',
    tooLateToMove: '只有更正內容才能改存到新信箱的載具，但這張發票的期別已經結束，無法更正。',
    originalGone: '唯一的證明聯正本已經交出',
    postedTo: (whom) => `已寄給：${whom}。更正信箱不會改變這筆寄送。`,
    postedWithoutAddress: '已標記寄出，但目前沒有收件地址。先前填過的地址，請查看異動紀錄。',
    send: '寄送通知信',
    sendAgain: '重新寄送',
    confirm: '寄出',
    queued: '通知信已排入寄送',
    laterMail: '這張發票之後的通知也會寄到這裡',
    inDemo: '示範模式不會真的寄信。',
    refused: '寄給買方的通知信遭退回',
    correct: '更正信箱',
    giveUp: '不再處理',
    giveUpTitle: '不再處理這封退信嗎？',
    giveUpText: '提醒會消失，但買方沒有收到這封信。之後仍可重新寄送。',
  },
});
