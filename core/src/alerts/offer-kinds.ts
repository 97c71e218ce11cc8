import { counted, type AlertDefinition } from './definition';

export const OFFER_ALERTS = {
  offers_not_agreed: {
    severity: 'warning',
    en: {
      title: ({ count }) => `An allowance was not agreed to on ${counted(count, 'invoice')}`,
      action:
        'The buyer declined or did not answer in time, so no allowance was given. If you have paid the money back, ask again, or get their consent another way and give the allowance. This alert ends after 7 days.',
    },
    zh: {
      title: ({ count }) => `${count} 張發票的折讓未獲買方同意`,
      action:
        '買方不同意或逾期未確認，因此沒有開立折讓單。若已退款，請再次請買方確認，或以其他方式取得同意後開立。這則提醒會在 7 天後消失。',
    },
    detail: ({ subject }) => `The latest is ${subject}.`,
  },
} satisfies Record<string, AlertDefinition>;
