import type { SellerOverview } from '@einvoice/core/api/seller';
import { addPeriods } from '@einvoice/core/period';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SellerBadges } from '../../components/sellers/SellerBadges';
import { useTexts } from '../../i18n';
import { useAppNavigation, type Place } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import {
  Figure,
  formatMoney,
  formatNumber,
  IconButton,
  Row,
  space,
  Stack,
  Tappable,
  Text,
  useLayout,
} from '../../ui';
import { texts } from './texts';

interface OverviewRowProps {
  seller: SellerOverview;
  onOpen: (place: Place) => void;
}

/** What the last period is waiting for. */
function stageOf({
  closedAt,
  accountedFor,
  filedAt,
}: NonNullable<SellerOverview['previous']>): keyof typeof texts.en.stage {
  if (!closedAt) return 'open';
  if (!accountedFor) return 'unconfirmed';
  return filedAt ? 'filed' : 'closed';
}

/** How one seller stands. Each figure leads to the screen behind it. */
export function OverviewRow({ seller, onOpen }: OverviewRowProps): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const isAdmin = useCan('admin');
  const width = useLayout() === 'phone' ? '50%' : '25%';
  const { taxId, name, retiredAt, today, alerts, numbersLeft, current, previous } = seller;
  const stage = previous ? stageOf(previous) : 'none';

  const cell = (label: string, place: Place, value: ReactNode): ReactNode => (
    <Tappable onPress={() => onOpen(place)} style={[styles.cell, { width }]}>
      <Text size="caption" color="faded">
        {label}
      </Text>
      {value}
    </Tappable>
  );
  return (
    <Stack role="group" aria-label={name} gap="none" padding="sm">
      <Row gap="none">
        <Tappable
          onPress={() => onOpen({ name: alerts.critical > 0 ? 'Alerts' : 'Invoices' })}
          style={[styles.cell, styles.grow]}
        >
          <Row wrap style={{ rowGap: 0 }}>
            <Text bold>{name}</Text>
            <SellerBadges {...seller} />
          </Row>
        </Tappable>
        {isAdmin && (
          <IconButton
            icon={Settings}
            label={t.manage(name)}
            onPress={() => navigation.navigate('Seller', { taxId })}
          />
        )}
      </Row>
      <Row wrap gap="none" align="stretch">
        {cell(
          t.today(today.count),
          { name: 'DayClose' },
          <Figure bold>{formatMoney(today.totalAmount)}</Figure>,
        )}
        {cell(
          t.thisPeriod(current.count),
          { name: 'Period', params: { period: current.period } },
          <Figure>{formatMoney(current.totalAmount)}</Figure>,
        )}
        {cell(
          t.numbersLeft,
          { name: 'Tracks' },
          <Figure color={numbersLeft === 0 && !retiredAt ? 'bad' : 'ink'}>
            {formatNumber(numbersLeft)}
          </Figure>,
        )}
        {cell(
          t.lastPeriod,
          { name: 'Period', params: { period: addPeriods(current.period, -1) } },
          <Text color={stage === 'open' || stage === 'unconfirmed' ? 'warn' : 'ink'}>
            {t.stage[stage]}
          </Text>,
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  grow: { flex: 1 },
});
