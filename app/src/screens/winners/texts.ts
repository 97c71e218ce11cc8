import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    period: 'Period',
    winners: (count: string) => (count === '1' ? '1 winner' : `${count} winners`),
    drawnOn: (day: string) => `Draw of ${day}`,
    listed: 'Listed, with other systems’',
    tellBy: 'Tell every winner',
    show: 'Show',
    tasks: { notify: 'To tell', print: 'To print', post: 'To post', unknown: 'Other systems' },
    allDone: {
      notify: 'Nobody is left to tell',
      print: 'No proof is left to print',
      post: 'No proof is left to post',
      unknown: 'This server issued every listed number',
    },
    showAll: 'Show all winners',
    notDrawn: (day: string) => `The draw is on ${day}`,
    notDrawnText:
      'The list of winners comes through Turnkey a few days later, and winners on your member carrier are then mailed.',
    turnOn:
      'By the day before the draw, turn the list on at the platform: 設定接收方式及授權 → 中獎清冊 (E0504).',
    noList: 'The list of winners has not come',
    partMissing: 'A part of the list seems to be missing',
    partMissingText:
      'Winners on your member carrier may be yet to come. Compare the count with the platform’s. An administrator can upload what is missing, or end the wait.',
    unreadable: 'A list of winners cannot be read',
    unreadableText:
      'Winners may be missing. Compare the count with the platform’s. An administrator can upload a sound copy, or say that no more will come.',
    noMore: 'No more will come',
    noMoreQuestion: (period: string, count: string) =>
      `Does the platform list only ${count} for ${period}?`,
    noListText:
      'It is ready about the 29th, and comes through Turnkey if 中獎清冊 (E0504) is turned on at the platform. Otherwise an administrator uploads it here.',
    noneNeeded: 'No list is needed',
    noneNeededText:
      'No invoice of this period is on your member carrier. Other winners claim without you.',
    nobody: 'No winners in this period',
    nextDraw: (day: string) => `The next draw is on ${day}.`,
    nobodyWon: 'Nobody has won',
    nobodyQuestion: (period: string) => `No winners on your member carrier for ${period}?`,
    nobodyWarning:
      'Look it up on the platform first. This ends the reminders for the period. A list that comes later is still read.',
    upload: 'Upload list',
    uploaded: 'List of winners',
    added: 'New winners',
    changed: 'Changed',
    repeated: 'Already known',
    refused: (file: string) => `${file} was not read, and nothing has changed`,
    otherSeller: 'It lists another seller’s winners.',
    notAList:
      'It is damaged or cut short, or is not a list of winners (E0504). Download the XML file from the platform again.',
    detail: (message: string) => `Detail: ${message}`,
  },
  zh: {
    period: '期別',
    winners: (count) => `${count} 張中獎`,
    drawnOn: (day) => `開獎日 ${day}`,
    listed: '清冊總張數（含其他系統）',
    tellBy: '通知中獎人',
    show: '顯示',
    tasks: { notify: '待通知', print: '待列印', post: '待寄出', unknown: '其他系統' },
    allDone: {
      notify: '沒有待通知的中獎人',
      print: '沒有待列印的證明聯',
      post: '沒有待寄出的證明聯',
      unknown: '清冊上沒有其他系統開立的號碼',
    },
    showAll: '顯示全部中獎發票',
    notDrawn: (day) => `${day} 開獎`,
    notDrawnText: '開獎後幾天，Turnkey 會收到中獎清冊，系統隨即寄信通知會員載具的中獎人。',
    turnOn: '最晚請在開獎前一天，到財政部平台的「設定接收方式及授權」開啟中獎清冊（E0504）。',
    noList: '還沒有收到中獎清冊',
    partMissing: '中獎清冊可能還沒有收齊',
    partMissingText:
      '可能還有會員載具的中獎發票沒有收到，請與財政部平台核對張數。管理員可以上傳缺少的清冊，或確認已收齊。',
    unreadable: '中獎清冊無法讀取',
    unreadableText:
      '可能有中獎人被遺漏，請與財政部平台核對張數。管理員可以上傳完整的清冊，或確認已收齊。',
    noMore: '確認已收齊',
    noMoreQuestion: (period, count) => `${period}確定只有這 ${count} 張中獎？`,
    noListText:
      '清冊約在 29 日產生。在財政部平台開啟中獎清冊（E0504）後，Turnkey 會自動接收；也可以由管理員在這裡上傳。',
    noneNeeded: '這一期不需要中獎清冊',
    noneNeededText: '這一期沒有存入會員載具的發票，其他中獎人會自行兌獎。',
    nobody: '這一期沒有中獎發票',
    nextDraw: (day) => `下一期在 ${day} 開獎。`,
    nobodyWon: '確認無人中獎',
    nobodyQuestion: (period) => `${period}的會員載具確定無人中獎？`,
    nobodyWarning:
      '請先到財政部平台查詢。確認後，這一期不會再提醒；之後如果收到清冊，仍會照常匯入。',
    upload: '上傳清冊',
    uploaded: '中獎清冊',
    added: '新增中獎',
    changed: '資料變更',
    repeated: '先前已匯入',
    refused: (file) => `無法匯入 ${file}，資料沒有任何變動`,
    otherSeller: '這是其他營業人的中獎清冊。',
    notAList: '檔案已損毀、不完整，或不是中獎清冊（E0504）。請從財政部平台重新下載 XML 檔。',
    detail: (message) => `技術細節：${message}`,
  },
});
