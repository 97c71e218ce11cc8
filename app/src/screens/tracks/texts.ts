import { periodMonths } from '@einvoice/core/period';
import { rocYear } from '@einvoice/core/time';
import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    otherCalendar: (period: string) => `ROC ${rocYear(period)}/${periodMonths(period).join('-')}`,
    current: 'This period',
    empty: 'No numbers for this period',
    emptyHint:
      'Get numbers from the e-invoice platform, download its track file (CSV) and import it here.',
    askAdmin: 'Ask an administrator to import the platform’s track file.',
    earlier: 'Show earlier periods',
    next: 'Next number',
    used: 'Used',
    elsewhere: 'Used elsewhere',
    source: {
      typed: 'Typed',
      csv: 'Imported from CSV',
      e0501: 'Received from Turnkey',
      recovered: 'Recovered after a restore',
      assigned: 'From head office',
    },
    state: { waiting: 'Needs its first free number', stopped: 'Stopped', sealed: 'Closed' },
    usedUp: 'Used up',
    notOurs: 'Another system’s',
    importAgain: 'Import it again',
    warning: {
      numbers_low: 'Under 10% left',
      unused_near_period_end: 'Unused numbers, period ending',
      not_whole_booklets: 'Not whole booklets',
      unusually_large: 'Unusually large',
    },
    retire: {
      stop: {
        button: 'Stop',
        title: 'Stop track',
        text: 'No more numbers are drawn from this track until it is started again. Its invoices stay as they are.',
        done: 'Track stopped',
      },
      delete: {
        button: 'Delete',
        title: 'Delete track',
        text: 'No invoice has been issued here from this track.',
        done: 'Track deleted',
      },
    },
    allocatedQuestion: 'Did the platform really allocate this range to you?',
    allocatedYes: 'Yes',
    allocatedNo: 'No, it was mistyped',
    reportedBlank: (count: string) =>
      `Its unused numbers (${count}) are reported blank when the period closes. If another system uses any of them, say so first, under “Set first free number”.`,
    notReported: 'Its unused numbers are not reported to the platform.',
    voidMistyped: 'Void the invoices that were issued from it, and issue them again.',
  },
  zh: {
    otherCalendar: (period) => `西元 ${period.slice(0, 4)} 年`,
    current: '本期',
    empty: '本期還沒有發票號碼',
    emptyHint: '請到電子發票整合服務平台取號，下載字軌檔（CSV）後在這裡匯入。',
    askAdmin: '請管理員匯入平台的字軌檔。',
    earlier: '顯示更早的期別',
    next: '下一個號碼',
    used: '已使用',
    elsewhere: '其他系統使用',
    source: {
      typed: '手動輸入',
      csv: 'CSV 匯入',
      e0501: 'Turnkey 配號檔',
      recovered: '還原備份後補回',
      assigned: '來自總機構',
    },
    state: { waiting: '待設定起用號碼', stopped: '已停用', sealed: '已結算' },
    usedUp: '已用完',
    notOurs: '其他系統使用',
    importAgain: '請重新匯入',
    warning: {
      numbers_low: '剩餘不到 10%',
      unused_near_period_end: '期末將至，尚有未用號碼',
      not_whole_booklets: '非整本',
      unusually_large: '號碼數異常多',
    },
    retire: {
      stop: {
        button: '停用',
        title: '停用字軌',
        text: '停用後不再從這組字軌取號，之後可以重新啟用。已開立的發票不受影響。',
        done: '已停用字軌',
      },
      delete: {
        button: '刪除',
        title: '刪除字軌',
        text: '本系統還沒有用這組字軌開過發票。',
        done: '已刪除字軌',
      },
    },
    allocatedQuestion: '平台確實有配給您這段號碼嗎？',
    allocatedYes: '有',
    allocatedNo: '沒有，是輸入錯誤',
    reportedBlank: (count) =>
      `未使用的 ${count} 個號碼會在結算時申報為空白未使用。其中若有其他系統使用的號碼，請先到「設定起用號碼」排除。`,
    notReported: '未使用的號碼不會向平台申報。',
    voidMistyped: '已用這組字軌開出的發票，請作廢後重開。',
  },
});
