import { defineTexts } from '../../i18n';

export const saleTexts = defineTexts({
  en: {
    type: 'Type',
    carrier: 'Carrier',
    sales: 'Sales',
    tax: 'Tax',
    moreLines: (count: string) => `Show more (${count} lines left)`,
    paper: 'Paper',
    needsPaper: 'To be printed',
    none: '(none)',
    linesRemoved: 'Lines taken off',
    linesAdded: 'Lines added',
  },
  zh: {
    type: '類別',
    carrier: '載具',
    sales: '銷售額',
    tax: '稅額',
    moreLines: (count) => `顯示更多（還有 ${count} 項）`,
    paper: '紙本',
    needsPaper: '需列印',
    none: '（無）',
    linesRemoved: '移除的品項',
    linesAdded: '加入的品項',
  },
});
