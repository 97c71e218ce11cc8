import { defineTexts } from '../../i18n';
import { formatNumber } from '../../ui';

const numbers = (count: number): string =>
  count === 1 ? '1 number' : `${formatNumber(count)} numbers`;

export const partTexts = defineTexts({
  en: {
    firstNo: 'First free number',
    lastNo: 'Last number',
    setFirstNo: 'Set first free number',
    startAgain: 'Start again',
    question:
      'Which part is this server’s? Change these only if another system has used, or will use, some of the numbers.',
    ifMistyped: 'Start it again only if the platform really allocated this range to you.',
    none: 'None of it is this server’s',
    confirm: 'Confirm',
    checkTitle: 'Check the count',
    giveUp: (count: number) => `Give up ${numbers(count)}`,
    givenUp: (count: number) => `${numbers(count)} will count as another system’s`,
    givenUpText:
      'They are not issued here, nor reported blank. You can take them back until the next invoice from this track.',
    givenUpLateText:
      'They are not reported blank. This cannot be undone once the period is closed, which it may be already.',
    takeBack: (count: number) => `Take back ${numbers(count)}`,
    takenBack: (count: number) => `${numbers(count)} will be this server’s again`,
    takenBackText: 'Make sure that no other system has used them, or they are issued twice.',
    overtaken: 'Invoices have been issued from this track, so it cannot go back that far.',
    skipped: (count: number) =>
      `${numbers(count)} skipped. This can be undone until the next invoice from this track.`,
    undo: 'Undo',
    startsAt: (number: string) => `The track starts at ${number}`,
    noneLeft: 'This server issues nothing more from the track',
  },
  zh: {
    firstNo: '起用號碼',
    lastNo: '最後號碼',
    setFirstNo: '設定起用號碼',
    startAgain: '重新啟用',
    question: '哪一段號碼由本系統使用？其他系統用過或將會使用部分號碼時，才需要更改。',
    ifMistyped: '請確認平台確實有配給您這段號碼，再重新啟用。',
    none: '全部都不由本系統使用',
    confirm: '確定',
    checkTitle: '核對號碼數',
    giveUp: (count) => `讓出 ${formatNumber(count)} 個號碼`,
    givenUp: (count) => `${formatNumber(count)} 個號碼將視為其他系統使用`,
    givenUpText:
      '本系統不會開立這些號碼，也不會申報為空白。這組字軌開出下一張發票之前，都可以收回。',
    givenUpLateText: '這些號碼不會申報為空白。這一期可能已經結算，結算後就無法收回。',
    takeBack: (count) => `收回 ${formatNumber(count)} 個號碼`,
    takenBack: (count) => `${formatNumber(count)} 個號碼將改回由本系統使用`,
    takenBackText: '請確認其他系統沒有用過這些號碼，否則會重複開立。',
    overtaken: '這組字軌已經開出發票，無法退回到這個號碼。',
    skipped: (count) =>
      `已跳過 ${formatNumber(count)} 個號碼。這組字軌開出下一張發票之前，都可以復原。`,
    undo: '復原',
    startsAt: (number) => `這組字軌從 ${number} 起用`,
    noneLeft: '本系統不再使用這組字軌',
  },
});
