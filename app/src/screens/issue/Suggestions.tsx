import type { SoldItem } from '@einvoice/core/api/invoice';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useSettled } from '../../keyboard/settled';
import { useServerQuery } from '../../state';
import { Chip, formatNumber } from '../../ui';
import { ChipRow } from '../invoices/ChipRow';
import { DISCOUNT, GOODS } from './draft';
import { takeItem } from './edits';
import { applyEdit, useSaleForm } from './form';
import { texts } from './texts';

const MAX_CHIPS = 8;
const MAX_LABEL = 16;

function labelOf({ description, unitPrice }: SoldItem): string {
  const characters = [...description];
  const name = characters.slice(0, MAX_LABEL).join('') + (characters.length > MAX_LABEL ? '…' : '');
  return `${name} $${formatNumber(unitPrice)}`;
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
          setNaming(text ? { index, text } : undefined);
        },
      }),
    [subscribe],
  );
  return naming;
}

/** The best sellers, narrowed down as a description is typed. */
export function Suggestions(): ReactNode {
  const t = useTexts(texts);
  const form = useSaleForm();
  const naming = useNaming();
  const q = useSettled(naming?.text ?? '');
  const { data } = useServerQuery(['sold-items', q], (backend) => backend.soldItems(q), {
    placeholderData: keepPreviousData,
  });
  const items = data?.items.filter(({ description }) => ![GOODS, DISCOUNT].includes(description));
  if (!items?.length) return null;

  return (
    <ChipRow label={t.soldBefore}>
      {items.slice(0, MAX_CHIPS).map((item) => (
        <Chip
          key={item.description}
          label={labelOf(item)}
          onPress={() => applyEdit(form, takeItem(form.getValues(), item, naming?.index))}
        />
      ))}
    </ChipRow>
  );
}
