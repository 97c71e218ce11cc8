import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts, useWords } from '../../../i18n';
import {
  Figure,
  formatNumber,
  Icon,
  IconButton,
  Row,
  space,
  Stack,
  Tappable,
  Text,
} from '../../../ui';
import { InView } from '../../../ui/InView';
import { useFeedback, useStoppedAt } from '../feedback';
import { useValuesAfterKey, useSaleForm } from '../form';
import { lineRequest, readLine } from '../line-values';
import { shortPrice } from '../short-price';
import { taxTypeOf } from '../tax-types';
import { useKeysToSearch } from './keys-to-search';
import { steppedQuantity } from './products';
import { menuTexts } from './texts';

interface SaleRowProps {
  index: number;
  onRemove: (index: number) => void;
  /** The line's fields, which a tap on its name unfolds. */
  children: ReactNode;
}

/** A line of the sale beside the menu, with − and +. */
export function SaleRow({ index, onRemove, children }: SaleRowProps): ReactNode {
  const t = useTexts(menuTexts);
  const words = useWords();
  const { getValues, setValue } = useSaleForm();
  const values = useValuesAfterKey();
  const added = useFeedback((feedback) => feedback.added);
  const keysToSearch = useKeysToSearch();
  const [open, setOpen] = useState(false);
  if (useStoppedAt(new RegExp(`^items\\.${index}\\.(?!unit$)`)) && !open) setOpen(true);

  const line = values.items[index];
  if (!line) return null;
  const { description, quantity, unitPrice, unit } = lineRequest(line);
  const amount = readLine(line)?.amount;
  const taxType = taxTypeOf(line, values);
  const price = shortPrice(unitPrice) + (unit ? `/${unit}` : '');
  const detail = taxType === 'taxable' ? price : `${price} ${words.taxType[taxType]}`;

  function step(by: 1 | -1): void {
    // The row is drawn after the form has changed, so a quick second press may find it behind.
    const stepped = steppedQuantity(getValues(`items.${index}`), by);
    if (stepped) setValue(`items.${index}.quantity`, stepped, { shouldValidate: true });
    else onRemove(index);
  }

  return (
    <InView cue={added?.name === description && added}>
      <Row gap="none">
        <Tappable
          aria-label={t.edit(`${description} ${detail}`)}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.name}
        >
          <Text bold numberOfLines={2}>
            {description}
          </Text>
          <Row gap="xs">
            <Figure size="caption" color="faded">
              {detail}
            </Figure>
            <Icon glyph={open ? ChevronUp : ChevronDown} color="faded" size={14} />
          </Row>
        </Tappable>
        <IconButton
          label={t.oneLess(description)}
          icon={Minus}
          {...keysToSearch}
          // The press that removes this row brings the next one under the finger.
          repeatable={steppedQuantity(line, -1) !== null}
          onPress={() => step(-1)}
        />
        <Figure bold align="center" style={styles.quantity}>
          {quantity}
        </Figure>
        <IconButton
          repeatable
          label={t.oneMore(description)}
          icon={Plus}
          {...keysToSearch}
          onPress={() => step(1)}
        />
        <Figure bold align="right" style={styles.amount}>
          {amount === undefined ? '' : formatNumber(amount)}
        </Figure>
      </Row>
      {open && (
        <Stack gap="sm" style={styles.fields}>
          {children}
        </Stack>
      )}
    </InView>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginLeft: -space.sm, paddingLeft: space.sm },
  quantity: { minWidth: 24 },
  // Wide enough that + stays where it is as the amount grows.
  amount: { minWidth: 60 },
  fields: { paddingVertical: space.sm },
});
