import { defineTexts } from '../../i18n';

export const scheduleTexts = defineTexts({
  en: {
    when: 'To be issued',
    byHand: 'By hand',
    timed: 'At a set time',
    day: 'Day',
    time: 'Time in Taiwan',
    notADay: 'Type a day such as 20270131',
    notATime: 'Type a time such as 0930',
    passed: 'That time has passed',
    tooFar: (days: number) => `At most ${days} days from now`,
    byHandHint: 'It has no number until somebody issues it from Drafts.',
    timedHint: 'The server issues it then, with that date. Any paper waits to be printed.',
  },
  zh: {
    when: '開立方式',
    byHand: '手動開立',
    timed: '預約開立',
    day: '日期',
    time: '時間（台灣）',
    notADay: '請輸入日期，例如 20270131',
    notATime: '請輸入時間，例如 0930',
    passed: '這個時間已經過了',
    tooFar: (days) => `最多只能預約 ${days} 天`,
    byHandHint: '到「暫存發票」按下開立，才會取得發票號碼。',
    timedHint: '時間一到就自動開立，發票日期以當時為準。需要紙本的會列入待列印。',
  },
});
