import { GOODS } from '@einvoice/core/invoices/lines';
import { tidyFigure } from '@einvoice/core/money';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import {
  FieldNote,
  Figure,
  formatNumber,
  IconButton,
  Row,
  sizes,
  space,
  TEXT_SIZES,
} from '../../ui';
import { LineTaxType } from './LineTaxType';
import type { SaleValues } from './values';
import { SaleField } from './fields';
import { useValuesAfterKey, useSaleForm } from './form';
import { DISCOUNT, readLine } from './line-values';
import { texts } from './texts';

interface LineFieldsProps {
  index: number;
  autoFocus: boolean;
  discount: boolean;
  /** Says at the price that it includes tax. */
  withTax: boolean;
  saleTaxType: SaleValues['taxType'];
  /** Left out where there is nothing to take away. */
  onRemove?: (index: number) => void;
  onPriced: (index: number) => void;
}

export const LineFields = memo(function LineFields({
  index,
  autoFocus,
  discount,
  withTax,
  saleTaxType,
  onRemove,
  onPriced,
}: LineFieldsProps): ReactNode {
  const t = useTexts(texts);
  const { setFocus } = useSaleForm();
  const toPrice = (): void => setFocus(`items.${index}.unitPrice`);
  return (
    <>
      {/* A form for each line: at a keystroke, a browser’s autofill reads every field of the form. */}
      <Row wrap align="flex-start" role="form">
        <View style={styles.description}>
          <SaleField
            name={`items.${index}.description`}
            label={t.description}
            placeholder={discount ? DISCOUNT : GOODS}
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
              label={withTax ? t.priceWithTax : t.unitPrice}
              format={discount ? t.discountAmount : undefined}
              // The format shows only as an error.
              hint={undefined}
              keypad="decimal"
              autoFocus={autoFocus}
              prefix={discount ? '−' : undefined}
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
      <NegativeQuantityHint index={index} />
      <LineTaxType index={index} saleTaxType={saleTaxType} />
    </>
  );
});

function LineAmount({ index }: { index: number }): ReactNode {
  const line = useValuesAfterKey(`items.${index}`).items[index];
  const priced = line && readLine(line);
  return (
    <Figure bold align="right" style={styles.amount}>
      {priced ? formatNumber(priced.amount) : ''}
    </Figure>
  );
}

/** Other tills take off a deposit with a negative quantity, which an invoice cannot have. */
function NegativeQuantityHint({ index }: { index: number }): ReactNode {
  const t = useTexts(texts);
  const quantity = useValuesAfterKey(`items.${index}.quantity`).items[index]?.quantity ?? '';
  return tidyFigure(quantity).startsWith('-') && <FieldNote error={t.negativeQuantity} />;
}

const styles = StyleSheet.create({
  description: { flexGrow: 100, flexBasis: 160 },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 310 },
  quantity: { flex: 2 },
  price: { flex: 3 },
  end: { marginTop: TEXT_SIZES.caption.lineHeight + space.xs, marginRight: -space.sm },
  amount: { minWidth: sizes.mainButton },
});
