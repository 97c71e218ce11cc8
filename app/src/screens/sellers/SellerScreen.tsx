import type { SellerProfile } from '@einvoice/core/api/seller';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useSwitching } from '../../components/sellers/switching';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useSeller } from '../../state';
import { Button, Card, ListRow, Notice } from '../../ui';
import { Retirement } from './Retirement';
import { SellerFacts } from './SellerFacts';
import { texts } from './texts';
import { WithSeller } from './WithSeller';

export function SellerScreen({ route, navigation }: ScreenProps<'Seller'>): ReactNode {
  const t = useTexts(texts);
  const { taxId, added } = route.params;
  return (
    <WithSeller taxId={taxId}>
      {(seller) => (
        <Screen title={t.seller} width="narrow">
          {added && <Notice tone="good" title={t.added(seller.name)} text={t.nextSteps} />}
          {added && <Steps seller={seller} />}
          <Card title={seller.name}>
            <SellerFacts seller={seller} />
            {seller.isFirst ? (
              <Notice text={t.isFirst} />
            ) : (
              <Button
                icon={Pencil}
                label={t.edit}
                onPress={() => navigation.navigate('EditSeller', { taxId })}
              />
            )}
          </Card>
          {!added && <Steps seller={seller} />}
          {!seller.isFirst && <Retirement seller={seller} />}
        </Screen>
      )}
    </WithSeller>
  );
}

function Steps({ seller: { taxId, headTaxId } }: { seller: SellerProfile }): ReactNode {
  const t = useTexts(texts);
  const head = useSeller(headTaxId);
  const { open, question } = useSwitching();
  return (
    <>
      <Card rows>
        <ListRow
          chevron
          icon={Hash}
          {...t.ownNumbers}
          onPress={() => open(taxId, { name: 'Tracks' })}
        />
        {head && (
          <ListRow
            chevron
            icon={Split}
            {...t.headsNumbers(head.name)}
            onPress={() => open(head.taxId, { name: 'Tracks' })}
          />
        )}
        <ListRow
          chevron
          icon={KeyRound}
          {...t.keys}
          onPress={() => open(taxId, { name: 'Keys' })}
        />
      </Card>
      {question}
    </>
  );
}
