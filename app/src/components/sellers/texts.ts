import { defineTexts } from '../../i18n';

export const sellerTexts = defineTexts({
  en: {
    switch: 'Switch seller',
    search: 'Name or tax ID',
    noMatch: 'No seller has that name or tax ID.',
    overview: 'All sellers at a glance',
    retired: 'Retired',
    critical: (count: number) => `${count} urgent`,
    warning: (count: number) => `${count} to check`,
    all: 'All sellers',
    urgentElsewhere: (count: number) =>
      `Urgent at ${count === 1 ? 'another seller' : `${count} other sellers`}`,
  },
  zh: {
    switch: '切換營業人',
    search: '名稱或統一編號',
    noMatch: '沒有符合的營業人。',
    overview: '所有營業人總覽',
    retired: '已停用',
    critical: (count) => `${count} 則緊急`,
    warning: (count) => `${count} 則請留意`,
    all: '所有營業人',
    urgentElsewhere: (count) => `另外 ${count} 個營業人有緊急提醒`,
  },
});
