import type { SellerOverview } from '@einvoice/core/api/seller';
import { total } from '@einvoice/core/money';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ForbiddenScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { useSellerSearch } from '../../components/sellers/search';
import { useSwitching } from '../../components/sellers/switching';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { rereadSellers, useOverview } from '../../queries/sellers';
import { Button, Card, Figure, formatMoney, Loaded, Row, ValueRow } from '../../ui';
import { FilesDialog } from './FilesDialog';
import { OverviewRow } from './OverviewRow';
import { texts } from './texts';

const POLL_MS = 30_000;

const reread = (): void => void rereadSellers();

export function SellersScreen(): ReactNode {
  const title = useWords().destination.Sellers;
  return useHealth().allSellers ? <Overview title={title} /> : <ForbiddenScreen title={title} />;
}

function Overview({ title }: { title: string }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const isAdmin = useCan('admin');
  const query = useOverview(POLL_MS, useIsFocused());
  const [exporting, setExporting] = useState(false);
  useFocusEffect(reread);

  const footer = (
    <Row wrap align="stretch">
      <Button
        grow
        kind={isAdmin ? 'outline' : 'main'}
        icon={Download}
        label={t.exportAll}
        onPress={() => setExporting(true)}
      />
      {isAdmin && (
        <Button
          grow
          kind="main"
          icon={Plus}
          label={t.add}
          onPress={() => navigation.navigate('AddSeller')}
        />
      )}
    </Row>
  );
  return (
    <Screen title={title} onRefresh={rereadSellers} footer={footer}>
      <Loaded query={query}>{(sellers) => <Standings sellers={sellers} />}</Loaded>
      {exporting && <FilesDialog sellers={query.data ?? []} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

function Standings({ sellers }: { sellers: SellerOverview[] }): ReactNode {
  const t = useTexts(texts);
  const { open, question } = useSwitching();
  const { found, field } = useSellerSearch(sellers);
  const todays = sellers.map(({ today }) => today);
  const urgent = found.filter(({ alerts }) => alerts.critical > 0);
  return (
    <>
      <Card>
        <ValueRow
          bold
          label={t.todayInAll(total(todays, 'count'))}
          value={<Figure size="total">{formatMoney(total(todays, 'totalAmount'))}</Figure>}
        />
        {field()}
      </Card>
      <Card rows>
        {[...new Set([...urgent, ...found])].map((seller) => (
          <OverviewRow
            key={seller.taxId}
            seller={seller}
            onOpen={(place) => open(seller.taxId, place)}
          />
        ))}
      </Card>
      {question}
    </>
  );
}
