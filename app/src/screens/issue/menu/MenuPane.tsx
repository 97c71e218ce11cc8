import type { Product } from '@einvoice/core/api/product';
import { isCarrierCode } from '@einvoice/core/invoices/carrier';
import { findByBarcode } from '@einvoice/core/products/barcode';
import { groupsOf, searchMenu } from '@einvoice/core/products/menu';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useTexts } from '../../../i18n';
import { useShortcut } from '../../../keyboard/keys';
import { useDevice } from '../../../state';
import {
  Button,
  Empty,
  IconButton,
  Row,
  Rule,
  Stack,
  Text,
  useLayout,
  useTheme,
} from '../../../ui';
import type { SaleValues } from '../values';
import { showSale, useFeedback } from '../feedback';
import { SaleField, useFieldFocus } from '../fields';
import { useSaleForm } from '../form';
import { useCodes } from '../scanning';
import { shortPrice } from '../short-price';
import { addAmount, amountIn, useAddProduct } from './adding';
import { useColumns } from './columns';
import { GroupChips } from './GroupChips';
import { ProductGrid } from './ProductGrid';
import { menuTexts } from './texts';

interface MenuPaneProps {
  menu: Product[];
  /** Opens on the search. */
  autoFocus: boolean;
  onDone: () => void;
}

/** The menu's search, groups and grid. */
export const MenuPane = memo(function MenuPane({
  menu,
  autoFocus,
  onDone,
}: MenuPaneProps): ReactNode {
  const t = useTexts(menuTexts);
  const { fills } = useTheme();
  const phone = useLayout() === 'phone';
  const { hasScreenKeyboard } = useDevice();
  const columns = useColumns(menu);
  const form = useSaleForm();
  const [searchField, focusSearch] = useFieldFocus();
  const searchCue = useFeedback((feedback) => feedback.searchCue);
  useLayoutEffect(() => searchCue && focusSearch(), [searchCue, focusSearch]);
  const add = useAddProduct();
  const { take } = useCodes();
  const typed = useWatch<SaleValues, 'search'>({ name: 'search' });
  const search = useDeferredValue(typed.trim());
  const [searchOpened, setSearchOpened] = useState(false);
  const [groupName, setGroupName] = useState<string | null>();

  const groups = useMemo(() => groupsOf(menu), [menu]);
  // A search looks through every group.
  const group = search ? undefined : groups.find(({ name }) => name === groupName);
  const shown = useMemo(() => {
    if (search) return [{ name: null, products: searchMenu(menu, search) }];
    return group ? [group] : groups;
  }, [menu, search, group, groups]);

  function startSearch(): void {
    showSale(false);
    setSearchOpened(phone);
    focusSearch();
  }
  useShortcut('F3', startSearch);

  function endSearch(): void {
    form.setValue('search', '');
    setSearchOpened(false);
  }

  function chooseGroup(name: string | null | undefined): void {
    endSearch();
    setGroupName(name);
  }

  /** Digits must be a whole barcode, since one that is not on the menu may be part of another. */
  function addOnlyMatch(): void {
    const matches = /^[\d\s]*$/.test(typed) ? [] : searchMenu(menu, typed);
    const product = findByBarcode(menu, typed) ?? (matches.length === 1 && matches[0]);
    if (!product) return;
    form.setValue('search', '');
    add(product);
  }

  function enter(): void {
    if (isCarrierCode(typed) && take(typed)) return endSearch();
    // A search whose product has been clicked must not sell it again.
    if (typed.trim() && typed !== useFeedback.getState().added?.search) return addOnlyMatch();
    if (typed) endSearch();
    onDone();
  }

  const amount = amountIn(search);
  // A phone has one row for both, so its search waits behind a button.
  const hasGroups = groups.length > 1;
  const showsSearch = !phone || !hasGroups || searchOpened || typed !== '';
  return (
    <View role="region" aria-label={t.menu} style={{ flex: 1 }}>
      <Stack gap="sm" padding="sm" style={fills.paper}>
        {showsSearch && (
          <Row gap="xs">
            <Stack grow>
              <SaleField
                hideLabel
                name="search"
                label={t.search}
                keypad="search"
                placeholder={t.searchHint}
                ref={searchField}
                autoFocus={autoFocus}
                onSubmitEditing={enter}
              />
            </Stack>
            {(searchOpened || typed !== '') && (
              <IconButton label={t.endSearch} icon={X} onPress={endSearch} />
            )}
          </Row>
        )}
        {hasGroups && !(phone && showsSearch) && (
          <Row gap="xs">
            {phone && <IconButton label={t.search} icon={Search} onPress={startSearch} />}
            <GroupChips groups={groups} chosen={group} onChoose={chooseGroup} />
          </Row>
        )}
      </Stack>
      <Rule />
      {shown[0]?.products.length ? (
        <ProductGrid groups={shown} columns={columns} onAdd={add} />
      ) : (
        <Empty icon={SearchX} title={t.noMatch} />
      )}
      {amount && (
        <Stack padding="sm" style={fills.paper}>
          <Button
            label={t.addAmount(shortPrice(amount)) + (hasScreenKeyboard ? '' : ' (F4)')}
            onPress={() => addAmount(form, amount)}
          />
        </Stack>
      )}
      {!phone && !hasScreenKeyboard && (
        <Stack padding="xs">
          <Text size="caption" color="faded" align="center">
            {t.shortcuts}
          </Text>
        </Stack>
      )}
    </View>
  );
});
