import { counted, type AlertDefinition } from './definition';

export const ORDER_ALERTS = {
  drafts_failed: {
    severity: 'critical',
    en: {
      title: ({ count }) => `${counted(count, 'draft')} could not be issued when due`,
      action:
        'Each draft says why. Mend the cause or the draft, or drop it. The server keeps trying those that have a time.',
    },
    zh: {
      title: ({ count }) => `${count} 張暫存發票到期卻無法開立`,
      action:
        '每張暫存發票都會說明原因。請排除原因，或修改、刪除該張暫存發票。已排定時間的，伺服器會持續重試。',
    },
  },
  import_stalled: {
    severity: 'critical',
    en: {
      title: ({ count }) => `An import is held up, with ${counted(count, 'order')} left`,
      action: 'The import says why. It goes on by itself once that is mended, or you can stop it.',
    },
    zh: {
      title: ({ count }) => `訂單匯入暫停中，還有 ${count} 筆未開立`,
      action: '匯入頁面會說明原因。排除後會自動繼續，也可以停止匯入。',
    },
  },
} satisfies Record<string, AlertDefinition>;
