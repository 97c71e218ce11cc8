import type { AlertDefinition } from './definition';

export const CERTIFICATE_ALERTS = {
  certificate_expiring: {
    severity: 'warning',
    en: {
      title: () => 'Turnkey’s certificate is about to expire',
      action:
        'Uploads stop when it does. Renew it, register the new one on the platform and put it into Turnkey. Then give its expiry date in the setup checklist.',
    },
    zh: {
      title: () => 'Turnkey 的憑證即將到期',
      action:
        '憑證到期後就無法上傳。請申請新憑證，到平台登錄並在 Turnkey 更換，再到「開店設定」填入新的到期日。',
    },
    detail: ({ subject }) => `Its last day is ${subject}.`,
  },
  certificate_expired: {
    severity: 'critical',
    en: {
      title: () => 'Turnkey’s certificate has expired',
      action:
        'Sales go on, but cannot be uploaded. Register a new certificate on the platform, put it into Turnkey and resend what failed. Then give its expiry date in the setup checklist.',
    },
    zh: {
      title: () => 'Turnkey 的憑證已過期',
      action:
        '發票仍可開立，但無法上傳。請到平台登錄新憑證，在 Turnkey 更換後重送失敗的資料，再到「開店設定」填入新的到期日。',
    },
    detail: ({ subject }) => `Its last day was ${subject}.`,
  },
} satisfies Record<string, AlertDefinition>;
