import { MAX_TOTAL } from '@einvoice/core/money';
import { tidyCode } from '@einvoice/core/text';
import { useState, type ReactNode } from 'react';
import { defineTexts, useTexts, useWords } from '../../i18n';
import { Button, Dialog, Field, optionsOf, Row, Segmented } from '../../ui';
import type { FilterDialogProps } from './FilterDialog';

const texts = defineTexts({
  en: {
    kinds: { exact: 'Exactly', range: 'A range' },
    exact: 'Total with tax',
    least: 'At least',
    most: 'At most',
    apply: 'Apply',
    notDollars: 'Whole dollars, from 1',
    tooLarge: 'More than an invoice can hold',
    reversed: 'Less than the lower amount',
  },
  zh: {
    kinds: { exact: '指定金額', range: '金額範圍' },
    exact: '總計（含稅）',
    least: '最低金額',
    most: '最高金額',
    apply: '套用',
    notDollars: '請輸入 1 以上的整數',
    tooLarge: '超過單張發票的上限',
    reversed: '不能低於最低金額',
  },
});

const KINDS = ['exact', 'range'] as const;

/** Undefined for a blank, and NaN for what is not whole dollars. */
function readDollars(typed: string): number | undefined {
  const digits = tidyCode(typed).replaceAll(',', '');
  if (!digits) return undefined;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function AmountDialog({ filter, onFilter, ...dialog }: FilterDialogProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const [kind, setKind] = useState(KINDS[filter.minAmount === filter.maxAmount ? 0 : 1]);
  const [least, setLeast] = useState(String(filter.minAmount ?? ''));
  const [most, setMost] = useState(kind === 'range' ? String(filter.maxAmount ?? '') : '');
  const [tried, setTried] = useState(false);
  const minAmount = readDollars(least);
  const maxAmount = kind === 'exact' ? minAmount : readDollars(most);

  function errorOf(amount: number | undefined): string | undefined {
    if (amount === undefined) return undefined;
    if (!(amount >= 1)) return t.notDollars;
    if (amount > MAX_TOTAL) return t.tooLarge;
    return amount < (minAmount ?? 0) ? t.reversed : undefined;
  }

  function apply(): void {
    setTried(true);
    if (!errorOf(minAmount) && !errorOf(maxAmount)) onFilter({ minAmount, maxAmount });
  }

  const field = {
    grow: true,
    keypad: 'digits',
    submitBehavior: 'submit',
    onSubmitEditing: apply,
  } as const;
  const actions = (
    <>
      <Button
        grow
        label={words.all}
        onPress={() => onFilter({ minAmount: undefined, maxAmount: undefined })}
      />
      <Button grow kind="main" label={t.apply} onPress={apply} />
    </>
  );
  return (
    <Dialog {...dialog} actions={actions}>
      <Segmented
        hideLabel
        label={dialog.title}
        options={optionsOf(KINDS, t.kinds)}
        value={kind}
        onChange={setKind}
      />
      <Row align="flex-start">
        <Field
          {...field}
          autoFocus
          selectTextOnFocus
          label={kind === 'exact' ? t.exact : t.least}
          value={least}
          onChangeText={setLeast}
          error={tried ? errorOf(minAmount) : undefined}
        />
        {kind === 'range' && (
          <Field
            {...field}
            label={t.most}
            value={most}
            onChangeText={setMost}
            error={tried ? errorOf(maxAmount) : undefined}
          />
        )}
      </Row>
    </Dialog>
  );
}
