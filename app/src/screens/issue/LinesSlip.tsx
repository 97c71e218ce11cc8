import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { useShortcut } from '../../keyboard/keys';
import { Button, Row, Slip } from '../../ui';
import { blankLine, DISCOUNT, type Draft } from './draft';
import { useSaleForm } from './form';
import { LineFields } from './LineFields';
import { BestSellers, Completions } from './Suggestions';
import { texts } from './texts';

export function LinesSlip({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const { getValues, setFocus } = useSaleForm();
  const { fields, append, remove } = useFieldArray<Draft, 'items'>({ name: 'items' });
  const mixed = useWatch<Draft, 'taxType'>({ name: 'taxType' }) === 'mixed';

  const addLine = (): void =>
    append(blankLine(), { focusName: `items.${fields.length}.description` });
  const addDiscount = (): void =>
    append(
      { ...blankLine(), description: DISCOUNT, unitPrice: '-' },
      { focusName: `items.${fields.length}.unitPrice` },
    );
  useShortcut('F4', addLine);

  const moveOn = useCallback(
    (index: number) => {
      if (getValues('items')[index + 1]) setFocus(`items.${index + 1}.description`);
      else onDone();
    },
    [getValues, setFocus, onDone],
  );

  return (
    <Slip>
      <BestSellers />
      {/* A wrapping row: in a column, a browser measures every line again at each keystroke. */}
      <Row wrap gap="md">
        {fields.map(({ id }, index) => (
          <LineFields
            key={id}
            index={index}
            ownTaxType={mixed}
            onRemove={fields.length > 1 ? remove : undefined}
            onPriced={moveOn}
          />
        ))}
      </Row>
      <Completions />
      <Row wrap>
        <Button grow icon={Plus} label={t.addLine} onPress={addLine} />
        <Button grow icon={Minus} label={t.addDiscount} onPress={addDiscount} />
      </Row>
    </Slip>
  );
}
