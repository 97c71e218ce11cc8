import type { Product } from '@einvoice/core/api/product';
import { groupsOf, searchMenu } from '@einvoice/core/products/menu';
import { tidyCode } from '@einvoice/core/text';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScanButton } from '../../components/ScanButton';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { KeyCatcher, RelayField } from '../../keyboard/relays';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { useSettled } from '../../keyboard/settled';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useMenu } from '../../queries/products';
import { Button, Empty, IconButton, ListRow, PagedList, Row, Select } from '../../ui';
import { ListColumn } from '../../ui/ListColumn';
import { EmptyMenu } from './EmptyMenu';
import { ProductLine } from './ProductLine';
import { SectionHeading } from './SectionHeading';
import { texts } from './texts';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const { data, error, refetch } = useMenu();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const [groupName, setGroupName] = useState<string | null>();

  const menu = data ?? [];
  const groups = groupsOf(menu);
  const group = groups.find(({ name }) => name === groupName);
  const shown = searchMenu(
    (group ? [group] : groups).flatMap(({ products }) => products),
    search,
  );
  const canEdit = isAdmin && menu.length > 0;

  const open = ({ id }: Product): void => navigation.navigate('Product', { id });
  const add = (barcode?: string): void =>
    navigation.navigate('AddProduct', { barcode, group: group?.name ?? undefined });

  function find(text: string): void {
    setGroupName(undefined);
    setTyped(text);
  }

  /** An administrator's scan opens its product, or starts a new one. */
  function takeCode(code: string, before: string): true {
    const known = menu.find(({ barcode }) => barcode === tidyCode(code));
    setTyped(before);
    if (!isAdmin) find(code);
    else if (known) open(known);
    else add(code);
    return true;
  }
  useKeyboardScanner({ snapshot: () => typed, onCode: takeCode });

  const tools = menu.length > 0 && (
    <>
      <RelayField
        hideLabel
        label={t.search}
        keypad="search"
        placeholder={t.searchHint}
        value={typed}
        onChangeText={setTyped}
        trailing={<ScanButton label={t.scan} onCode={(code) => takeCode(code, typed)} />}
      />
      {(groups.length > 1 || isAdmin) && (
        <Row wrap justify="space-between">
          {groups.length > 1 && (
            <Select
              filter
              label={t.field.group}
              options={[
                { value: undefined, label: t.allGroups },
                ...groups.map(({ name }) => ({ value: name, label: name ?? t.noGroup })),
              ]}
              value={group?.name}
              onChange={setGroupName}
            />
          )}
          {isAdmin && (
            <Button
              kind="plain"
              icon={ArrowUpDown}
              label={t.arrange}
              onPress={() => navigation.navigate('ArrangeProducts')}
            />
          )}
        </Row>
      )}
    </>
  );

  const leaders = new Set(groupsOf(shown).map(({ products }) => products[0]));
  const hasGroups = groups.some(({ name }) => name !== null);
  const row = (product: Product): ReactNode => (
    <>
      {hasGroups && leaders.has(product) && (
        <SectionHeading>{product.group ?? t.noGroup}</SectionHeading>
      )}
      <ListRow chevron={isAdmin} onPress={isAdmin ? () => open(product) : undefined}>
        <ProductLine product={product} />
      </ListRow>
    </>
  );

  const noMatch = (
    <Empty icon={SearchX} title={t.noMatch}>
      <Button label={t.showAll} onPress={() => find('')} />
    </Empty>
  );

  return (
    <Screen
      title={words.destination.Products}
      subtitle={menu.length > 0 ? t.count(menu.length) : undefined}
      scroll={false}
      width="narrow"
      onRefresh={refetch}
      actions={canEdit && <ImportButton />}
      footer={canEdit && <Button kind="main" icon={Plus} label={t.add} onPress={add} />}
    >
      <ListColumn tools={tools}>
        <PagedList
          // Another search or group starts at the top.
          key={`${group?.name} ${search}`}
          query={{ data: data && shown, error, refetch }}
          keyOf={({ id }) => id}
          renderItem={row}
          empty={menu.length > 0 ? noMatch : <EmptyMenu />}
        />
      </ListColumn>
      <KeyCatcher />
    </Screen>
  );
}

function ImportButton(): ReactNode {
  const { navigate } = useAppNavigation();
  const press = {
    label: useTexts(texts).importOrExport,
    onPress: () => navigate('ImportProducts'),
  };
  const { width, fontScale } = useWindowDimensions();
  // On a small phone or in large text, its words would leave no room for the title.
  return width / fontScale < 360 ? (
    <IconButton icon={FileSpreadsheet} {...press} />
  ) : (
    <Button kind="plain" {...press} />
  );
}
