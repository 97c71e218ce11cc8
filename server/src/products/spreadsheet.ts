import type { ProductDetails } from '@einvoice/core/api/product';
import type { TaxType } from '@einvoice/core/api/terms';
import { FieldErrors } from '@einvoice/core/field-errors';
import type { ListedProduct } from '@einvoice/core/products/import';
import { MAX_PRODUCTS, readProduct } from '@einvoice/core/products/product';
import {
  MENU_COLUMNS,
  PRODUCT_TITLES as TITLES,
  VARIANT_TITLES,
} from '@einvoice/core/products/spreadsheet';
import { invalidField } from '@einvoice/core/refusal';
import { isRounded, taxTypeNamed, tidyMoney } from '../spreadsheets/cells';
import { csv } from '../spreadsheets/csv';
import { readSheet, type SheetRow } from '../spreadsheets/reading';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;

type Field = keyof ProductDetails;
type MenuRow = SheetRow<Field | 'variant'>;

function readTaxType(cell: string, errors: FieldErrors): TaxType | undefined {
  const taxType = taxTypeNamed(cell);
  if (cell && !taxType) errors.add('taxType', 'invalid_choice', 'Must be 應稅, 零稅率 or 免稅.');
  return taxType;
}

/** A sheet may name each group just once: in a heading such as 【咖啡】, or in a merged cell at the left. */
function withGroups(rows: MenuRow[]): MenuRow[] {
  const named = rows.flatMap(({ cells }) => cells.group || []);
  const isMerged =
    Object.keys(rows[0]?.cells ?? {})[0] === 'group' && new Set(named).size === named.length;
  let group = '';
  return rows.flatMap((row) => {
    const [, heading] = /^[【[]([^】\]]+)[】\]]$/.exec(Object.values(row.cells).join('')) ?? [];
    group = heading ?? ((isMerged && row.cells.group) || group);
    if (heading) return [];
    return group && !row.cells.group ? { ...row, cells: { ...row.cells, group } } : row;
  });
}

function withVariant({ cells: { variant, name, ...cells }, ...row }: MenuRow): SheetRow<Field> {
  return { ...row, cells: { ...cells, name: name && variant ? `${name} ${variant}` : name } };
}

function readRow({ row, cells, isShifted }: SheetRow<Field>, all: FieldErrors): ListedProduct {
  const errors = new FieldErrors();
  const { name = '', price = '', taxType = '', barcode = '' } = cells;
  const request = {
    ...cells,
    name,
    price: tidyMoney(price),
    taxType: readTaxType(taxType, errors),
  };
  const product = readProduct(request, errors);
  if (isRounded(barcode)) {
    errors.add(
      'barcode',
      'digits_lost',
      `The spreadsheet has rounded it to ${barcode}. Format the column as text, and enter it again.`,
    );
  }
  if (isShifted)
    all.add(
      `rows.${row}`,
      'too_many',
      'Has more cells than the header. Put quotes around a cell that has a comma.',
    );
  else
    for (const { field, code, message } of errors.list)
      all.add(`rows.${row}.${field}`, code, message);
  return { row, product, given: Object.keys(cells) as Field[] };
}

/** Refuses the whole file if any row is bad, and names each fault. */
export async function readMenu(file: Buffer): Promise<ListedProduct[]> {
  const titles = { ...TITLES, variant: VARIANT_TITLES };
  const rows = withGroups(
    await readSheet<keyof typeof titles>(file, titles, ['name', 'price']),
  ).map(withVariant);
  if (rows.length === 0) throw invalidField('rows', 'required', 'Has no product below its header.');
  if (rows.length > MAX_PRODUCTS)
    throw invalidField('rows', 'too_many', `Must be at most ${MAX_PRODUCTS} products.`);
  const errors = new FieldErrors();
  const listed = rows.map((row) => readRow(row, errors));
  errors.refuseAny();
  return listed;
}

export const menuCsv = (products: ProductDetails[]): AsyncIterable<string> =>
  csv(MENU_COLUMNS, products);
