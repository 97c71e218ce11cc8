import { defineTexts } from '../../i18n';

export const consentTexts = defineTexts({
  en: {
    label: 'How the buyer agreed (optional)',
    ways: {
      inPerson: 'In person',
      telephone: 'By telephone',
      message: 'Message or mail',
      site: 'On our site',
    },
    details: 'Details of the consent',
    detailsHint: 'Who and when, or another way',
  },
  zh: {
    label: '買方同意方式（選填）',
    ways: {
      inPerson: '當面同意',
      telephone: '電話同意',
      message: '訊息或郵件同意',
      site: '網站上同意',
    },
    details: '同意方式說明',
    detailsHint: '同意人、時間，或其他方式',
  },
});
