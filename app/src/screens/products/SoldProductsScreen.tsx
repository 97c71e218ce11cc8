import { productsFromSold } from '@einvoice/core/products/sold';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadingScreen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { DESTINATION_ICONS } from '../../navigation/icons';
import { useAddProducts, useAllSoldItems } from '../../queries/product-edits';
import { useMenu } from '../../queries/products';
import {
  Button,
  Card,
  Empty,
  ErrorNotice,
  formatMoney,
  Icon,
  ListRow,
  Row,
  space,
  Stack,
  Tappable,
  Text,
  toast,
} from '../../ui';
import { soldTexts } from './import-texts';
import { ProductLine } from './ProductLine';
import { texts } from './texts';

export function SoldProductsScreen(): ReactNode {
  const t = useTexts(soldTexts);
  const title = useTexts(texts).fromSold;
  const menu = useMenu();
  const sold = useAllSoldItems();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [finished, setFinished] = useState(false);
  const add = useAddProducts(() => {
    toast(t.added);
    setFinished(true);
  });
  if (!menu.data) return <LoadingScreen title={title} query={menu} />;
  if (!sold.data) return <LoadingScreen title={title} query={sold} />;

  const offers = productsFromSold(sold.data, menu.data);
  const offered = offers.map(({ product }) => product);
  const chosen = offered.filter(({ name }) => !leftOut.includes(name));
  const choose = (name: string, wanted: boolean): void =>
    setLeftOut(wanted ? leftOut.filter((each) => each !== name) : [...leftOut, name]);

  const footer = offers.length > 0 && (
    <>
      <ErrorNotice error={add.error} />
      <Button
        kind="main"
        label={t.add(chosen.length)}
        disabled={chosen.length === 0}
        busy={add.busy}
        onPress={() => add.run(chosen)}
      />
    </>
  );
  return (
    <FormScreen role="admin" title={title} finished={finished} footer={footer}>
      {offers.length === 0 ? (
        <Empty icon={DESTINATION_ICONS.Products} title={t.empty} text={t.emptyHint} />
      ) : (
        <Card rows>
          <ListRow detail={t.intro} />
          <CheckRow
            checked={chosen.length === offered.length}
            onChange={(all) => setLeftOut(all ? [] : offered.map(({ name }) => name))}
          >
            <Text bold>{t.all}</Text>
          </CheckRow>
          {offers.map(({ product, beforeTax }) => (
            <CheckRow
              key={product.name}
              checked={chosen.includes(product)}
              onChange={(wanted) => choose(product.name, wanted)}
            >
              <ProductLine
                product={product}
                note={beforeTax && t.beforeTax(formatMoney(beforeTax))}
              />
            </CheckRow>
          ))}
        </Card>
      )}
    </FormScreen>
  );
}

interface CheckRowProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  children: ReactNode;
}

function CheckRow({ checked, onChange, children }: CheckRowProps): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Row gap="md" padding="md" style={{ paddingHorizontal: space.lg }}>
        <Icon
          glyph={checked ? SquareCheck : Square}
          color={checked ? 'ink' : 'outline'}
          size={24}
        />
        <Stack grow>{children}</Stack>
      </Row>
    </Tappable>
  );
}
