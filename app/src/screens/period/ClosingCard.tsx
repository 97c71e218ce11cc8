import type { PeriodReport } from '@einvoice/core/api/period';
import { closableFrom } from '@einvoice/core/deadline';
import { taiwanDate } from '@einvoice/core/time';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import {
  Badge,
  Button,
  Card,
  formatNumber,
  Notice,
  Row,
  Stack,
  StateBadge,
  Text,
  ValueRow,
} from '../../ui';
import { CloseDialog } from './CloseDialog';
import { numberTexts } from './number-texts';

export function ClosingCard({ report }: { report: PeriodReport }): ReactNode {
  const t = useTexts(numberTexts);
  const navigation = useAppNavigation();
  const isAdmin = useCan('admin');
  const [asking, setAsking] = useState(false);
  const { period, closedAt, closable, accountedFor, tracksInDoubt, shareReports = [] } = report;
  const closed = closedAt !== null;
  const anyMissing = report.numbers.missing > 0;
  return (
    <Card
      title={t.closing}
      aside={<Badge icon={closed ? Lock : LockOpen} label={closed ? t.closed : t.open} />}
    >
      {accountedFor && <Notice tone="good" title={t.accountedFor} />}
      {anyMissing && (
        <Notice tone="bad" text={t.numbersMissing}>
          <Button
            label={t.seeAlerts}
            onPress={() => navigation.navigate('Alerts', undefined, { pop: true })}
          />
        </Notice>
      )}
      {tracksInDoubt > 0 && (
        <Notice tone="warn" text={t.tracksInDoubt}>
          <Button label={t.seeTracks} onPress={() => navigation.navigate('Tracks')} />
        </Notice>
      )}
      {closed && !accountedFor && tracksInDoubt === 0 && !anyMissing && (
        <Notice tone="warn" text={t.notYetAccountedFor}>
          <Button label={t.seeTransmission} onPress={() => navigation.navigate('Transmission')} />
        </Notice>
      )}
      <Stack gap="xs">
        {!closed && !closable && (
          <ValueRow figure label={t.closableFrom} value={taiwanDate(closableFrom(period))} />
        )}
        <ValueRow
          figure
          label={closed ? t.closedAt : t.closesAt}
          value={taiwanDate(closedAt ?? report.closesAt)}
        />
        <ValueRow figure label={t.blankReportDue} value={taiwanDate(report.blankReportDueAt)} />
        {report.blankReports.map(({ id, prefix, count, state }) => (
          <ValueRow
            key={id}
            label={t.blankReport(prefix, formatNumber(count))}
            value={<StateBadge state={state} />}
          />
        ))}
      </Stack>
      {shareReports.length > 0 && (
        <Stack gap="xs">
          <Text bold>{t.shareReports}</Text>
          {shareReports.map(({ id, sellerName, prefix, count, state }) => (
            <Row key={id} justify="space-between">
              <Text color="faded" style={{ flexShrink: 1 }}>
                {t.share(sellerName, prefix, formatNumber(count))}
              </Text>
              <StateBadge state={state} />
            </Row>
          ))}
        </Stack>
      )}
      {isAdmin && closable && (
        <Button icon={Lock} label={t.close} onPress={() => setAsking(true)} />
      )}
      {asking && <CloseDialog report={report} onClose={() => setAsking(false)} />}
    </Card>
  );
}
