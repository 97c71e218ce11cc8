import type { ProductDetails } from '../api/product';
import type { TaxType } from '../api/terms';
import { asText, type Columns } from '../spreadsheets/columns';

/** The titles by which a menu's columns are known. Our own file has the first of each. */
export const PRODUCT_TITLES = {
  name: [
    '品名',
    '商品名稱',
    '產品名稱',
    '品項名稱',
    '品項',
    '名稱',
    '商品',
    'name',
    'product',
    'item',
  ],
  price: [
    '售價',
    '含稅售價',
    '含稅單價',
    '含稅價',
    '單價',
    '價格',
    '定價',
    '價錢',
    '金額',
    'price',
    'unit price',
  ],
  taxType: ['課稅別', '稅別', 'tax type'],
  unit: ['單位', 'unit'],
  barcode: ['條碼', '商品條碼', '國際條碼', 'barcode'],
  group: ['分類', '類別', '商品分類', '群組', 'group', 'category'],
} satisfies Record<keyof ProductDetails, [string, ...string[]]>;

/** A column that tells products of one name apart. It joins the name. */
export const VARIANT_TITLES = ['規格', '尺寸', 'size', 'variant'];

export const TAX_TYPE_NAMES: Record<TaxType, string> = {
  taxable: '應稅',
  zero: '零稅率',
  exempt: '免稅',
};

export const MENU_COLUMNS: Columns<ProductDetails> = {
  [PRODUCT_TITLES.name[0]]: ({ name }) => asText(name),
  [PRODUCT_TITLES.price[0]]: ({ price }) => price,
  [PRODUCT_TITLES.taxType[0]]: ({ taxType }) => TAX_TYPE_NAMES[taxType],
  [PRODUCT_TITLES.unit[0]]: ({ unit }) => unit,
  [PRODUCT_TITLES.barcode[0]]: ({ barcode }) => asText(barcode),
  [PRODUCT_TITLES.group[0]]: ({ group }) => asText(group),
};
