import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { Button, Card, Row } from '../../ui';
import type { Draft } from './draft';
import { useEntryShortcut, useSaleForm } from './form';
import { blankLine } from './line-draft';
import { LineFields } from './LineFields';
import { BestSellers, Completions } from './Suggestions';
import { texts } from './texts';

interface LinesCardProps {
  /** Opens on the first price. */
  autoFocus: boolean;
  onDone: () => void;
}

export function LinesCard({ autoFocus, onDone }: LinesCardProps): ReactNode {
  const t = useTexts(texts);
  const { getValues, setFocus } = useSaleForm();
  const { fields, append, remove } = useFieldArray<Draft, 'items'>({ name: 'items' });
  const [openingLine] = useState(fields[0]?.id);
  const taxType = useWatch<Draft, 'taxType'>({ name: 'taxType' });

  const addLine = (): void =>
    append(blankLine(), { focusName: `items.${fields.length}.description` });
  const addDiscount = (): void =>
    append({ ...blankLine(), discount: true }, { focusName: `items.${fields.length}.unitPrice` });
  useEntryShortcut('F4', addLine);

  const moveOn = useCallback(
    (index: number) => {
      if (getValues('items')[index + 1]) setFocus(`items.${index + 1}.description`);
      else onDone();
    },
    [getValues, setFocus, onDone],
  );

  return (
    <Card>
      <BestSellers />
      {/* A wrapping row: in a column, a browser measures every line again at each keystroke. */}
      <Row wrap gap="md">
        {fields.map(({ id, discount }, index) => (
          <LineFields
            key={id}
            index={index}
            autoFocus={autoFocus && id === openingLine}
            discount={discount}
            saleTaxType={taxType}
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
    </Card>
  );
}
