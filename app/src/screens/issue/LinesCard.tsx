import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import { Button, Card, Row, Rule, space } from '../../ui';
import type { SaleValues } from './values';
import { useEntryShortcut, useSaleForm } from './form';
import { blankLine, isBlank, ownPriceOf } from './line-values';
import { LineFields } from './LineFields';
import { addAmount, amountIn } from './menu/adding';
import { SaleRow } from './menu/SaleRow';
import { isOnMenuBasis } from './price-basis';
import { BestSellers, Completions, UsualDiscounts } from './Suggestions';
import { texts } from './texts';

interface LinesCardProps {
  /** Opens on the first price. */
  autoFocus: boolean;
  /** Beside a menu, a line that comes with its price is a compact row. */
  compact: boolean;
  onDone: () => void;
}

export function LinesCard({ autoFocus, compact, onDone }: LinesCardProps): ReactNode {
  const t = useTexts(texts);
  const form = useSaleForm();
  const { getValues, setFocus } = form;
  const { fields, append, remove, replace } = useFieldArray<SaleValues, 'items'>({ name: 'items' });
  const [openingLine] = useState(fields[0]?.id);
  const taxType = useWatch<SaleValues, 'taxType'>({ name: 'taxType' });
  const onMenuBasis = useWatch({ compute: isOnMenuBasis });

  const addLine = (): void =>
    append(blankLine(), { focusName: `items.${fields.length}.description` });
  const addDiscount = (): void =>
    append({ ...blankLine(), discount: true }, { focusName: `items.${fields.length}.unitPrice` });
  useEntryShortcut('F4', () => {
    const amount = amountIn(getValues('search'));
    if (amount) addAmount(form, amount);
    else if (compact && getValues('items').every(isBlank)) setFocus('items.0.description');
    else addLine();
  });

  const removeLine = useCallback(
    (index: number) => (getValues('items').length > 1 ? remove(index) : replace(blankLine())),
    [getValues, remove, replace],
  );

  const moveOn = useCallback(
    (index: number) => {
      if (getValues('items')[index + 1]) setFocus(`items.${index + 1}.description`);
      else onDone();
    },
    [getValues, setFocus, onDone],
  );

  return (
    <Card>
      {compact ? <UsualDiscounts /> : <BestSellers />}
      {/* A wrapping row: in a column, a browser measures every line again at each keystroke. */}
      <Row wrap gap={compact ? 'xs' : 'md'}>
        {fields.map((line, index) => {
          const { id, description, discount, unitPrice } = line;
          const inRow = compact && unitPrice !== '';
          const lineFields = (
            <LineFields
              key={id}
              index={index}
              autoFocus={autoFocus && id === openingLine}
              discount={discount}
              withTax={onMenuBasis}
              saleTaxType={taxType}
              onRemove={inRow || fields.length > 1 ? removeLine : undefined}
              onPriced={moveOn}
            />
          );
          return (
            // A View has a layer in a browser, so a keystroke repaints no other line.
            <View
              // Adding a product renews every id, and rebuilding each row would slow a long sale.
              key={inRow ? `${index} ${description} ${ownPriceOf(line)}` : id}
              role="group"
              aria-label={(discount ? t.discountLine : t.line)(index + 1)}
              style={compact ? styles.compactLine : styles.line}
            >
              {index > 0 && <Rule />}
              {inRow ? (
                <SaleRow index={index} onRemove={removeLine}>
                  {lineFields}
                </SaleRow>
              ) : (
                lineFields
              )}
            </View>
          );
        })}
      </Row>
      <Completions />
      <Row wrap>
        <Button grow icon={Plus} label={t.addLine} onPress={addLine} />
        <Button grow icon={Minus} label={t.addDiscount} onPress={addDiscount} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', gap: space.sm },
  compactLine: { width: '100%', gap: space.xs },
});
