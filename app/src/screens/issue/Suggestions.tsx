import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import { GOODS } from '@einvoice/core/invoices/lines';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { useSettled } from '../../keyboard/settled';
import { useSoldItems } from '../../queries/invoices';
import { Chip, ChipRow } from '../../ui';
import { applyEdit, useSaleForm } from './form';
import { DISCOUNT, type LineValues } from './line-values';
import { useKeysToSearch } from './menu/keys-to-search';
import { addOffer, offerOf, takeOffer } from './offers';
import { basisOf } from './price-basis';
import { shortPrice } from './short-price';
import { texts } from './texts';

const MAX_CHIPS = 8;
const MAX_LABEL = 16;

function labelOf({ description, unitPrice, discount }: LineValues): string {
  const characters = [...description];
  const name = characters.slice(0, MAX_LABEL).join('') + (characters.length > MAX_LABEL ? '…' : '');
  const price = shortPrice(discount ? `-${unitPrice}` : unitPrice);
  return unitPrice ? `${name} ${price}` : name;
}

/** The description that was the last thing typed, with its line. */
function useNaming(): { index: number; text: string } | undefined {
  const { subscribe } = useSaleForm();
  const [naming, setNaming] = useState<{ index: number; text: string }>();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name = '', values }) {
          const index = Number(/^items\.(\d+)\.description$/.exec(name)?.[1]);
          const text = values.items[index]?.description;
          startTransition(() => setNaming(text ? { index, text } : undefined));
        },
      }),
    [subscribe],
  );
  return naming;
}

/** Above the lines, where they stay under the finger as lines are added. */
export function BestSellers(): ReactNode {
  return <SoldItems label={useTexts(texts).bestSellers} q="" chipProps={useKeysToSearch()} />;
}

/** Beside a menu, which has the goods and no discounts. */
export function UsualDiscounts(): ReactNode {
  const t = useTexts(texts);
  return <SoldItems onlyDiscounts label={t.usualDiscounts} q="" chipProps={useKeysToSearch()} />;
}

/** Completes the description that is being typed. */
export function Completions(): ReactNode {
  const t = useTexts(texts);
  const naming = useNaming();
  const q = useSettled(naming?.text ?? '');
  return naming && q ? <SoldItems label={t.soldBefore} q={q} line={naming.index} /> : null;
}

interface SoldItemsProps {
  label: string;
  q: string;
  /** The line that is being named. */
  line?: number;
  onlyDiscounts?: boolean;
  chipProps?: object;
}

function SoldItems({ label, q, line, onlyDiscounts, chipProps }: SoldItemsProps): ReactNode {
  const form = useSaleForm();
  const basis = useWatch({ compute: basisOf });
  const { data } = useSoldItems(q, onlyDiscounts ? MAX_PAGE_SIZE : undefined);
  const onDiscount = line !== undefined && form.getValues(`items.${line}.discount`);
  const items = data?.items
    .filter(({ description }) => ![GOODS, DISCOUNT].includes(description))
    .map((item) => offerOf(item, basis))
    .filter(({ discount }) => discount || !(onDiscount || onlyDiscounts));
  if (!items?.length) return null;

  function take(item: LineValues): void {
    const values = form.getValues();
    applyEdit(form, line === undefined ? addOffer(values, item) : takeOffer(values, item, line));
  }

  return (
    <ChipRow label={label}>
      {items.slice(0, MAX_CHIPS).map((item) => (
        <Chip
          key={item.description}
          repeatable={line === undefined}
          label={labelOf(item)}
          onPress={() => take(item)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}
