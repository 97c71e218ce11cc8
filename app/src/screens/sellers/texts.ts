import { defineTexts } from '../../i18n';
import { formatNumber } from '../../ui';

const invoices = (count: number): string =>
  `${formatNumber(count)} invoice${count === 1 ? '' : 's'}`;

export const texts = defineTexts({
  en: {
    todayInAll: (count: number) => `Today in all · ${invoices(count)}`,
    today: (count: number) => `Today · ${invoices(count)}`,
    thisPeriod: (count: number) => `This period · ${formatNumber(count)}`,
    numbersLeft: 'Numbers left',
    lastPeriod: 'Last period',
    stage: {
      none: 'No numbers',
      open: 'Not closed',
      unconfirmed: 'Not accounted for',
      closed: 'Closed',
      filed: 'Filed',
    },
    manage: (name: string) => `Manage ${name}`,
    exportAll: 'Export all',
    exportTitle: 'Every seller’s files',
    exportText:
      'One ZIP file, with each seller’s filing file and spreadsheets, and one sheet of all their filing figures.',
    period: 'Period',
    download: 'Download',
    stillRunning: 'This period is not over, so its files will still change.',
    unclosed: (names: string[]) =>
      `Not closed yet, so their files may still change: ${names.join(', ')}.`,
    unregistered: (names: string[]) =>
      `No tax registration number, and so no filing file: ${names.join(', ')}.`,
    savedAs: (name: string) => `Saved ${name}`,
    seller: 'Seller’s details',
    gone: 'There is no such seller',
    add: 'Add a seller',
    edit: 'Edit details',
    save: 'Save',
    saved: 'Seller saved',
    added: (name: string) => `${name} has been added`,
    nextSteps:
      'Before it can issue, it needs numbers, and its tax ID as a sender in Turnkey. Its tills need keys.',
    ownNumbers: {
      title: 'Its numbers',
      detail: 'Import the tracks that the platform gave this seller',
    },
    headsNumbers: (head: string) => ({
      title: 'Numbers from the head office',
      detail: `Hand it booklets from a track of ${head}`,
    }),
    keys: { title: 'Its keys', detail: 'Connect tills that see this seller alone' },
    isFirst:
      'The server’s settings describe the first seller (SELLER_NAME and the rest). To change it, edit them and restart the server.',
    retiredOn: (date: string) => `Retired on ${date}. It issues nothing new.`,
    retire: {
      label: 'Retire',
      title: (name: string) => `Retire ${name}?`,
      text: 'Its tills can issue nothing new. Its invoices can still be read, corrected and filed, and you can reinstate it.',
      done: 'Seller retired',
    },
    reinstate: {
      label: 'Reinstate',
      title: (name: string) => `Reinstate ${name}?`,
      text: 'Its tills can issue again, with the keys that they have.',
      done: 'Seller reinstated',
    },
    remove: {
      label: 'Delete',
      title: (name: string) => `Delete ${name}?`,
      text: 'This is for a seller that was added by mistake, and cannot be undone. One that has records can only be retired.',
      done: 'Seller deleted',
    },
  },
  zh: {
    todayInAll: (count) => `今日合計 · ${formatNumber(count)} 張`,
    today: (count) => `今日 · ${formatNumber(count)} 張`,
    thisPeriod: (count) => `本期 · ${formatNumber(count)} 張`,
    numbersLeft: '剩餘號碼',
    lastPeriod: '上一期',
    stage: {
      none: '沒有字軌',
      open: '尚未結算',
      unconfirmed: '還有號碼未確認',
      closed: '已結算',
      filed: '已申報',
    },
    manage: (name) => `管理${name}`,
    exportAll: '全部匯出',
    exportTitle: '匯出所有營業人的檔案',
    exportText: '一個 ZIP 檔，內含各營業人的媒體申報檔與明細，以及一份申報數字彙總表。',
    period: '期別',
    download: '下載',
    stillRunning: '這一期還沒結束，檔案內容還會變動。',
    unclosed: (names) => `尚未結算，檔案內容可能還會變動：${names.join('、')}。`,
    unregistered: (names) => `沒有稅籍編號，不會有媒體申報檔：${names.join('、')}。`,
    savedAs: (name) => `已儲存 ${name}`,
    seller: '營業人資料',
    gone: '找不到這個營業人',
    add: '新增營業人',
    edit: '修改資料',
    save: '儲存',
    saved: '已儲存營業人資料',
    added: (name) => `已新增${name}`,
    nextSteps:
      '開立發票前，請準備好字軌、在 Turnkey 的「送方管理」加入它的統一編號，並為收銀機建立金鑰。',
    ownNumbers: { title: '字軌', detail: '匯入平台配給這個營業人的號碼' },
    headsNumbers: (head) => ({ title: '由總機構配號', detail: `從${head}的字軌分配整本號碼` }),
    keys: { title: '金鑰', detail: '連接只看得到這個營業人的收銀機' },
    isFirst:
      '第一個營業人的資料來自伺服器設定（SELLER_NAME 等）。要修改，請更改設定後重新啟動伺服器。',
    retiredOn: (date) => `已於 ${date} 停用，無法開立新發票。`,
    retire: {
      label: '停用',
      title: (name) => `停用「${name}」？`,
      text: '停用後無法開立新發票。原有的發票仍可查詢、更正與申報，之後也能恢復使用。',
      done: '已停用營業人',
    },
    reinstate: {
      label: '恢復使用',
      title: (name) => `恢復使用「${name}」？`,
      text: '收銀機可以用原本的金鑰繼續開立發票。',
      done: '已恢復使用',
    },
    remove: {
      label: '刪除',
      title: (name) => `刪除「${name}」？`,
      text: '適用於誤加的營業人，刪除後無法復原。已有紀錄的營業人只能停用。',
      done: '已刪除營業人',
    },
  },
});
