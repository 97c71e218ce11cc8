import { TAX_TYPES } from '@einvoice/core/api/terms';
import { Faults } from '@einvoice/core/faults';
import { readLines } from '@einvoice/core/invoices/lines';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Figure, formatNumber, IconButton, Row, Rule, sizes, space, TEXT_SIZES } from '../../ui';
import { GOODS, lineRequest } from './draft';
import { SaleChoice, SaleField } from './fields';
import { useDraftAfterKey, useSaleForm } from './form';
import { texts } from './texts';

interface LineFieldsProps {
  index: number;
  ownTaxType: boolean;
  /** Left out for the only line. */
  onRemove?: (index: number) => void;
  onPriced: (index: number) => void;
}

export const LineFields = memo(function LineFields({
  index,
  ownTaxType,
  onRemove,
  onPriced,
}: LineFieldsProps): ReactNode {
  const t = useTexts(texts);
  const { setFocus } = useSaleForm();
  const toPrice = (): void => setFocus(`items.${index}.unitPrice`);
  return (
    // A View has a layer in a browser, so a keystroke repaints no other line.
    <View role="group" aria-label={t.line(index + 1)} style={styles.line}>
      {index > 0 && <Rule />}
      {/* A form for each line: at a keystroke, a browser’s autofill reads every field of the form. */}
      <Row wrap align="flex-start" role="form">
        <View style={styles.description}>
          <SaleField
            name={`items.${index}.description`}
            label={t.description}
            placeholder={GOODS}
            enterKeyHint="next"
            onSubmitEditing={toPrice}
          />
        </View>
        <Row align="flex-start" style={styles.figures}>
          <View style={styles.quantity}>
            <SaleField
              name={`items.${index}.quantity`}
              label={t.quantity}
              keypad="decimal"
              textAlign="right"
              selectTextOnFocus
              onSubmitEditing={toPrice}
            />
          </View>
          <View style={styles.price}>
            <SaleField
              name={`items.${index}.unitPrice`}
              label={t.unitPrice}
              // A sale opens with something sold, so its first price can have the large keys.
              keypad={index === 0 ? 'decimal' : 'signed'}
              textAlign="right"
              onSubmitEditing={() => onPriced(index)}
            />
          </View>
          {onRemove && (
            <Row gap="none" style={styles.end}>
              <LineAmount index={index} />
              <IconButton
                label={t.removeLine(index + 1)}
                icon={X}
                onPress={() => onRemove(index)}
              />
            </Row>
          )}
        </Row>
      </Row>
      {ownTaxType && <LineTaxType index={index} />}
    </View>
  );
});

function LineAmount({ index }: { index: number }): ReactNode {
  const line = useDraftAfterKey(`items.${index}`).items[index];
  const [priced] = line ? readLines({ type: 'B2C', items: [lineRequest(line)] }, new Faults()) : [];
  return (
    <Figure bold align="right" style={styles.amount}>
      {priced ? formatNumber(priced.amount) : ''}
    </Figure>
  );
}

function LineTaxType({ index }: { index: number }): ReactNode {
  const words = useWords();
  return (
    <SaleChoice
      name={`items.${index}.taxType`}
      label={useTexts(terms).taxType}
      hideLabel
      options={TAX_TYPES.map((value) => ({ value, label: words.taxType[value] }))}
    />
  );
}

const styles = StyleSheet.create({
  line: { width: '100%', gap: space.sm },
  description: { flexGrow: 100, flexBasis: 160 },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 310 },
  quantity: { flex: 2 },
  price: { flex: 3 },
  end: { marginTop: TEXT_SIZES.caption.lineHeight + space.xs, marginRight: -space.sm },
  amount: { minWidth: sizes.mainButton },
});
