import type { Product, ProductDetails, ProductImport } from '../api/product';
import { FieldErrors } from '../field-errors';
import { groupBy } from '../group-by';
import { MAX_PRODUCTS } from './product';

export interface ListedProduct {
  row: number;
  product: ProductDetails;
  /** The fields whose columns the file has. */
  given: (keyof ProductDetails)[];
}

/** A spreadsheet drops a number's leading zeros, so barcodes are compared without them. */
const codeOf = ({ barcode }: ProductDetails): string => barcode?.replace(/^0+(?=\d+$)/, '') ?? '';

const nameInGroup = ({ name, group }: ProductDetails): string => `${name}\0${group ?? ''}`;

function checkRepeats(listed: ListedProduct[], errors: FieldErrors): void {
  const rows = new Map<string, number>();
  for (const { row, product } of listed) {
    const key = codeOf(product) || nameInGroup(product);
    const field = product.barcode ? 'barcode' : 'name';
    if (rows.has(key))
      errors.add(`rows.${row}.${field}`, 'duplicate', `Is in row ${rows.get(key)} too.`);
    else rows.set(key, row);
  }
}

/** The same name under another barcode or in another group is another product. */
const mayBeSame = (a: ProductDetails, b: ProductDetails): boolean =>
  !(a.barcode && b.barcode) && (!a.group || !b.group || a.group === b.group);

const isSame = (a: ProductDetails, b: ProductDetails): boolean =>
  a.barcode === b.barcode && a.group === b.group;

/** Which product each row is about: by barcode, or else by name. The surest matches are made first. */
function match(listed: ListedProduct[], menu: Product[]): Map<ListedProduct, Product> {
  const byCode = new Map(menu.filter(codeOf).map((product) => [codeOf(product), product]));
  const listedCodes = new Set(listed.map(({ product }) => codeOf(product)).filter(Boolean));
  const others = menu.filter((product) => !listedCodes.has(codeOf(product)));
  const byName = groupBy(others, ({ name }) => name);

  function takeByName(product: ProductDetails, fits: typeof isSame): Product | undefined {
    const namesakes = byName.get(product.name) ?? [];
    const at = namesakes.findIndex((known) => fits(known, product));
    return at < 0 ? undefined : namesakes.splice(at, 1)[0];
  }

  const sure = listed.map(
    ({ product }) => byCode.get(codeOf(product)) ?? takeByName(product, isSame),
  );
  const matches = new Map<ListedProduct, Product>();
  for (const [at, entry] of listed.entries()) {
    const known = sure[at] ?? takeByName(entry.product, mayBeSame);
    if (known) matches.set(entry, known);
  }
  return matches;
}

/** A column that the file lacks stays as it is. */
function updated(known: Product, { product, given }: ListedProduct): Product {
  const changed = given.filter((field) => field !== 'barcode' || codeOf(known) !== codeOf(product));
  return { ...known, ...Object.fromEntries(changed.map((field) => [field, product[field]])) };
}

/** What importing a file would do to the menu, or a refusal. */
export function planMenuImport(
  listed: ListedProduct[],
  menu: Product[],
): { added: ProductDetails[]; changed: Product[]; report: ProductImport } {
  const matches = match(listed, menu);
  const added = listed.filter((entry) => !matches.has(entry)).map(({ product }) => product);
  const changed = [...matches].flatMap(([entry, known]) => {
    const product = updated(known, entry);
    return entry.given.every((field) => product[field] === known[field])
      ? []
      : { product, formerPrice: known.price };
  });

  const errors = new FieldErrors();
  checkRepeats(listed, errors);
  if (menu.length + added.length > MAX_PRODUCTS)
    errors.add('rows', 'too_many', `A menu holds at most ${MAX_PRODUCTS} products.`);
  errors.refuseAny();
  const report = {
    added,
    changed: changed.map(({ product: { id, order, ...details }, formerPrice }) => ({
      ...details,
      formerPrice,
    })),
    unchanged: matches.size - changed.length,
  };
  return { added, changed: changed.map(({ product }) => product), report };
}
