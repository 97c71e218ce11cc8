import type { Product } from '@einvoice/core/api/product';
import { byGroup, groupsOf } from '@einvoice/core/products/menu';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadingScreen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useOrderProducts } from '../../queries/product-edits';
import { useMenu } from '../../queries/products';
import { Button, ErrorNotice, formatMoney, Select, toast } from '../../ui';
import { ListColumn } from '../../ui/ListColumn';
import { OrderedList } from './OrderedList';
import { arrangeTexts, texts } from './texts';

export function ArrangeProductsScreen(): ReactNode {
  const t = useTexts(texts);
  const query = useMenu();
  return query.data ? (
    <Arrangement menu={query.data} />
  ) : (
    <LoadingScreen title={t.arrange} query={query} />
  );
}

/** Nothing is sent until Save, so the tills' buttons move only once. */
function Arrangement({ menu }: { menu: Product[] }): ReactNode {
  const t = { ...useTexts(texts), ...useTexts(arrangeTexts) };
  const [before] = useState(() => byGroup(menu));
  const [groups, setGroups] = useState(() => groupsOf(menu));
  const [groupName, setGroupName] = useState(groups.length > 1 ? undefined : groups[0]?.name);
  const [finished, setFinished] = useState(false);
  const save = useOrderProducts(() => {
    toast(t.saved);
    setFinished(true);
  });

  const group = groups.find(({ name }) => name === groupName);
  const arranged = groups.flatMap(({ products }) => products);
  const unsaved = arranged.some((product, at) => product !== before[at]);

  const chooser = groups.length > 1 && (
    <Select
      label={t.what}
      options={[
        { value: undefined, label: t.theGroups },
        ...groups.map(({ name }) => ({ value: name, label: t.productsIn(name ?? t.noGroup) })),
      ]}
      value={groupName}
      onChange={setGroupName}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        kind="main"
        label={t.save}
        disabled={!unsaved}
        busy={save.busy}
        onPress={() => save.run(arranged)}
      />
    </>
  );

  return (
    <FormScreen
      role="admin"
      title={t.arrange}
      scroll={false}
      unsaved={unsaved}
      finished={finished}
      footer={footer}
    >
      <ListColumn tools={chooser}>
        {group ? (
          <OrderedList
            key={`in ${group.name}`}
            items={group.products}
            describe={({ id, name, price }) => ({
              key: id,
              label: name,
              detail: formatMoney(price),
            })}
            onChange={(products) =>
              setGroups(groups.map((each) => (each === group ? { ...group, products } : each)))
            }
          />
        ) : (
          <OrderedList
            items={groups}
            describe={({ name, products }) => ({
              key: `group ${name ?? ''}`,
              label: name ?? t.noGroup,
              detail: t.count(products.length),
            })}
            onChange={setGroups}
          />
        )}
      </ListColumn>
    </FormScreen>
  );
}
