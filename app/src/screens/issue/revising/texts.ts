import { defineTexts } from '../../../i18n';

export const revisionTexts = defineTexts({
  en: {
    notANewSale: 'This is not a new sale',
    review: 'Review changes',
    unchanged: 'Nothing has been changed yet.',
    correction: {
      name: 'Correct invoice',
      title: (number: string) => `Correct ${number}`,
      explanation: (number: string) =>
        `This replaces what invoice ${number} says. It keeps its number and its date.`,
      underWay: 'It has been corrected, and the platform has yet to confirm that.',
      confirm: 'Annul and correct',
      consequence: (isVoided: boolean) =>
        `The platform erases its record and gets this content, with a new random code.${isVoided ? ' The invoice is voided now, and will count again.' : ''}`,
      saved: 'Invoice corrected',
    },
    draft: {
      title: 'Change draft',
      explanation:
        'This replaces what the draft says. Until you save, it can still be issued as it was.',
      issued: (number: string) =>
        `This draft has been issued, as ${number}, and can no longer be changed.`,
      dropped: 'This draft has been dropped.',
      confirm: 'Save',
      staysHeld: 'It stays held until somebody issues it.',
      issuedAt: (time: string) => `It is still to be issued at ${time}.`,
      issuedAtOnce: 'Its time has passed, so the server tries to issue it as soon as it is saved.',
      saved: 'Draft saved',
    },
  },
  zh: {
    notANewSale: '這不是新的一筆交易',
    review: '確認修改',
    unchanged: '還沒有修改任何內容。',
    correction: {
      name: '更正發票',
      title: (number) => `更正 ${number}`,
      explanation: (number) => `這裡的內容會取代發票 ${number} 原本的內容，號碼與日期不變。`,
      underWay: '這張發票已經更正，正在等財政部平台確認。',
      confirm: '註銷並更正',
      consequence: (isVoided) =>
        `財政部平台會清除原本的紀錄，改存更正後的內容，隨機碼也會更換。${isVoided ? '這張發票目前已作廢，更正後會恢復有效。' : ''}`,
      saved: '發票已更正',
    },
    draft: {
      title: '修改暫存發票',
      explanation: '這裡的內容會取代這張暫存發票。儲存之前，仍可能依原內容開立。',
      issued: (number) => `這張暫存發票已開立為 ${number}，無法再修改。`,
      dropped: '這張暫存發票已經刪除。',
      confirm: '儲存',
      staysHeld: '儲存後仍是暫存發票，等候手動開立。',
      issuedAt: (time) => `仍會在 ${time} 自動開立。`,
      issuedAtOnce: '預約時間已過，儲存後伺服器會立即嘗試開立。',
      saved: '暫存發票已儲存',
    },
  },
});
