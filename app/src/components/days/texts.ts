import { defineTexts } from '../../i18n';

// prettier-ignore
const MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

export const dayTexts = defineTexts({
  en: {
    day: 'Day',
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    month: (month: string) => `${MONTHS[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`,
    inFull: (month: string, day: number) => `${day} ${month}`,
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    named: (date: string, name: string | undefined) => `${date} (${name})`,
    calendarFor: (field: string) => `${field}: choose in a calendar`,
  },
  zh: {
    day: '日期',
    today: '今天',
    yesterday: '昨天',
    tomorrow: '明天',
    previousDay: '前一天',
    nextDay: '後一天',
    previousMonth: '上個月',
    nextMonth: '下個月',
    month: (month) => `${month.slice(0, 4)} 年 ${Number(month.slice(5))} 月`,
    inFull: (month, day) => `${month} ${day} 日`,
    weekdays: ['日', '一', '二', '三', '四', '五', '六'],
    named: (date, name) => `${date}（${name}）`,
    calendarFor: (field) => `從月曆選擇${field}`,
  },
});
