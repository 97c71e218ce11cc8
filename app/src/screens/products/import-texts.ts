import { defineTexts } from '../../i18n';
import { formatNumber } from '../../ui';
import { texts } from './texts';

const products = texts.en.count;

export const soldTexts = defineTexts({
  en: {
    intro:
      'These were sold lately, the most often first, and are not on the menu. You can change them after adding.',
    all: 'All of them',
    beforeTax: (price: string) => `Sold at ${price} before tax`,
    add: (count: number) => `Add ${products(count)}`,
    added: 'Added to the menu',
    empty: 'Nothing to add',
    emptyHint: 'Recent invoices name nothing that the menu lacks.',
  },
  zh: {
    intro: '以下是最近賣過、還不在商品清單裡的品項，常賣的排在前面。加入後仍可修改。',
    all: '全選',
    beforeTax: (price) => `原為未稅價 ${price}`,
    add: (count) => `加入 ${formatNumber(count)} 項商品`,
    added: '已加入商品',
    empty: '沒有可加入的品項',
    emptyHint: '最近的發票上，沒有商品清單以外的品項。',
  },
});

export const importTexts = defineTexts({
  en: {
    fromSoldHint: 'Choose among what recent invoices name',
    sheet: 'Spreadsheet',
    how: 'An Excel (.xlsx) or CSV file with a product in each row. It needs the columns “name” and “price” (with tax), and may have “group”, “barcode”, “unit” and “tax type”. Chinese titles work too.',
    effect:
      'A row updates the product with its barcode or name, or else adds one. Nothing is deleted, and you see the changes first.',
    choose: 'Choose a file',
    template: 'Save a template',
    export: 'Export the menu',
    summary: (added: string, changed: string, unchanged: string) =>
      `${added} new · ${changed} changed · ${unchanged} unchanged`,
    notYet: 'Nothing is imported until you confirm.',
    new: 'New',
    changed: 'Changed',
    same: 'The menu already matches this file',
    import: (count: number) => `Import ${products(count)}`,
    imported: 'Imported',
    notImported: 'Nothing was imported. Correct the file, and choose it again.',
    row: (row: string) => `Row ${row}`,
    more: (count: number) => `And ${formatNumber(count)} more`,
    tooMany: (most: number) => `A menu holds at most ${products(most)}.`,
    faults: {
      'file required': 'It needs a row of titles, with “name” (品名) and “price” (售價).',
      'file invalid_format': 'It cannot be read. Save it as .xlsx without a password, or as CSV.',
      'rows required': 'It has no product below its titles.',
      'row too_many':
        'Has more cells than there are titles. Put quotes around a cell that has a comma',
      'price invalid_format': 'Must be a number',
      'price too_small': 'Cannot be below zero',
      'taxType invalid_choice': 'Must be taxable (應稅), zero (零稅率) or exempt (免稅)',
      'name duplicate': 'An earlier row has it too',
      'barcode duplicate': 'An earlier row has it too',
    },
  },
  zh: {
    fromSoldHint: '從最近發票上的品項挑選',
    sheet: '試算表',
    how: 'Excel（.xlsx）或 CSV 檔，一列一項商品。必須有「品名」與「售價」（含稅）兩欄，也可以加上「分類」、「條碼」、「單位」與「課稅別」。',
    effect: '條碼或品名相同的會更新，其餘會新增，不會刪除任何商品。匯入前可以先預覽。',
    choose: '選擇檔案',
    template: '下載範本',
    export: '匯出商品清單',
    summary: (added, changed, unchanged) =>
      `新增 ${added} 項 · 更新 ${changed} 項 · 不變 ${unchanged} 項`,
    notYet: '確認後才會匯入。',
    new: '新增',
    changed: '更新',
    same: '商品清單已經和這個檔案相同',
    import: (count) => `匯入 ${formatNumber(count)} 項商品`,
    imported: '已匯入',
    notImported: '沒有匯入任何商品，請修正檔案後重新選擇。',
    row: (row) => `第 ${row} 列`,
    more: (count) => `還有 ${formatNumber(count)} 個問題`,
    tooMany: (most) => `商品最多 ${formatNumber(most)} 項。`,
    faults: {
      'file required': '找不到標題列，必須有「品名」與「售價」兩欄。',
      'file invalid_format': '無法讀取，請另存為沒有密碼的 .xlsx 或 CSV 檔。',
      'rows required': '標題列下面沒有商品。',
      'row too_many': '欄位比標題多，含逗號的內容請加上引號',
      'price invalid_format': '必須是數字',
      'price too_small': '不能是負數',
      'taxType invalid_choice': '必須是應稅、零稅率或免稅',
      'name duplicate': '與前面的列重複',
      'barcode duplicate': '與前面的列重複',
    },
  },
});
