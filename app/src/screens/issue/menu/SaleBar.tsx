import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTexts } from '../../../i18n';
import { Icon, Rule, space, Stack, Tappable, Text } from '../../../ui';
import { showSale } from '../feedback';
import { useValuesAfterKey } from '../form';
import { isBlank, lineRequest, type LineValues } from '../line-values';
import { menuTexts } from './texts';

/** The newest line comes first, since a long sale is cut off. */
const summaryOf = (items: LineValues[]): string =>
  items
    .filter((line) => !isBlank(line))
    .map(lineRequest)
    .map(({ description, quantity }) => `${description} ×${quantity}`)
    .reverse()
    .join(' · ');

/** On a phone: says what has been rung up, and turns between the menu and the sale. */
export function SaleBar({ saleInFront }: { saleInFront: boolean }): ReactNode {
  const t = useTexts(menuTexts);
  const summary = summaryOf(useValuesAfterKey().items);
  const toSale = summary ? t.showSale : t.emptySale;

  function turn(): void {
    Keyboard.dismiss();
    showSale(!saleInFront);
  }

  return (
    <>
      <Tappable aria-expanded={saleInFront} onPress={turn} style={styles.bar}>
        <Stack gap="none" grow>
          <Text bold>{saleInFront ? t.showMenu : toSale}</Text>
          {summary && !saleInFront ? (
            <Text size="caption" color="faded" numberOfLines={1}>
              {summary}
            </Text>
          ) : null}
        </Stack>
        <Icon glyph={saleInFront ? ChevronDown : ChevronUp} />
      </Tappable>
      <Rule />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
