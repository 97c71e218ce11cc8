import type { Product } from '@einvoice/core/api/product';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { LoadingScreen, Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useMenu } from '../../queries/products';
import { Empty } from '../../ui';
import { formTexts } from './form-texts';
import { ProductForm } from './ProductForm';
import { texts } from './texts';
import { valuesOf } from './values';

export function AddProductScreen({ route }: ScreenProps<'AddProduct'>): ReactNode {
  const t = useTexts(texts);
  const query = useMenu();
  if (!query.data) return <LoadingScreen title={t.add} query={query} />;
  return <ProductForm menu={query.data} start={valuesOf(route.params ?? {})} />;
}

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  const t = useTexts(formTexts);
  const { id } = route.params;
  const query = useMenu();
  if (!query.data) return <LoadingScreen title={t.edit} query={query} />;
  return <Editor key={id} id={id} menu={query.data} />;
}

function Editor({ id, menu }: { id: string; menu: Product[] }): ReactNode {
  const t = useTexts(formTexts);
  // The form stays as it is when the menu is read again.
  const [product] = useState(() => menu.find((each) => each.id === id));
  if (product) return <ProductForm menu={menu} product={product} start={valuesOf(product)} />;
  return (
    <Screen title={t.edit}>
      <Empty icon={SearchX} title={t.gone} />
    </Screen>
  );
}
