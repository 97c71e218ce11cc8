import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    severity: { critical: 'Act now', warning: 'Needs attention' },
    allClear: 'All is well',
    allClearText: 'Nothing has failed, no deadline is near, and there are numbers to issue.',
    checkedAt: (time: string) => `Checked at ${time}`,
    tellAdmin: 'Only an administrator can put these right. Let one know.',
    clearsItself: 'An alert clears by itself once its cause is gone.',
    othersClear:
      'A change to a filed period has to be acknowledged. Other alerts clear by themselves.',
    go: {
      failures: 'See what failed',
      transmission: 'Open Transmission',
      unconfirmed: 'See what is unconfirmed',
      waiting: 'See what is waiting',
      days: 'Open Daily reconciliation',
      tracks: 'Open Tracks',
      period: 'Open Period',
      changes: 'See what changed',
    },
  },
  zh: {
    severity: { critical: '請立即處理', warning: '請留意' },
    allClear: '一切正常',
    allClearText: '沒有上傳失敗或即將逾期的資料，發票號碼也足夠。',
    checkedAt: (time) => `${time} 檢查`,
    tellAdmin: '請通知管理員處理以下問題。',
    clearsItself: '問題排除後，提醒會自動消失。',
    othersClear: '申報後的變動須由管理員確認，其他提醒會在問題排除後自動消失。',
    go: {
      failures: '查看失敗資料',
      transmission: '查看上傳狀態',
      unconfirmed: '查看未確認的資料',
      waiting: '查看待上傳的資料',
      days: '查看每日對帳',
      tracks: '前往字軌',
      period: '查看期別報表',
      changes: '查看變動',
    },
  },
});
