import type { AlertWording } from '@einvoice/core/alerts/definition';
import { ALERT_KINDS } from '@einvoice/core/alerts/kinds';
import type { Alert, AlertKind } from '@einvoice/core/api/alert';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Deadline } from '../../components/Deadline';
import { Failure } from '../../components/Failure';
import { FilingDifferenceRows } from '../../components/FilingDifferenceRows';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { Badge, Button, Card, Figure, formatNumber, Heading, Row, Stack, Text } from '../../ui';
import { InvoiceButton } from './InvoiceButton';
import { linkTo, type Place } from './places';
import { texts } from './texts';

const LOOKS = {
  critical: { icon: TriangleAlert, tone: 'bad' },
  warning: { icon: CircleAlert, tone: 'warn' },
} as const;

// These have many causes, and only the server's own words tell which it is.
const QUOTED: AlertKind[] = [
  'turnkey_folder_unusable',
  'turnkey_database_unreachable',
  'result_unreadable',
  'winner_list_unreadable',
];

function detailOf({ kind, subject, message, failures }: Alert): string | null {
  if (failures) return null;
  if (!QUOTED.includes(kind)) return subject;
  return subject && !message.includes(subject) ? `${subject}\n${message}` : message;
}

export function AlertCard({ alert, place }: { alert: Alert; place: Place | null }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const navigation = useAppNavigation();
  const { kind, severity, count, period, dueAt } = alert;
  // A server newer than the app may know more kinds, and those come in its English.
  const sent = { title: () => alert.message, action: alert.action };
  const { title, action } = useTexts<AlertWording>(ALERT_KINDS[kind] ?? { en: sent, zh: sent });
  const detail = detailOf(alert);
  // The other places show something to every key.
  const mayGo = useCan('admin') || place !== 'setup';
  return (
    <Card>
      <Row wrap>
        <Badge label={t.severity[severity]} {...LOOKS[severity]} />
        {dueAt !== null && <Deadline dueAt={dueAt} />}
      </Row>
      <Stack gap="xs">
        <Heading>
          {title({ count: formatNumber(count ?? 0), period: period ? words.period(period) : '' })}
        </Heading>
        {detail !== null && (
          <Figure selectable size="caption" color="faded">
            {detail}
          </Figure>
        )}
        <Text>{action}</Text>
      </Stack>
      {alert.difference && <FilingDifferenceRows {...alert.difference} />}
      {alert.failures?.map(({ type, reference, rejectCode, rejectReason }, index) => (
        <Failure
          key={index}
          subject={`${words.messageType[type]} ${reference}`}
          code={rejectCode}
          reason={rejectReason}
        />
      ))}
      {place === 'invoice' && <InvoiceButton alert={alert} />}
      {place && place !== 'invoice' && mayGo && (
        <Row>
          <Button
            icon={ArrowRight}
            label={t.go[place]}
            onPress={() => navigation.dispatch(linkTo(place, alert))}
          />
        </Row>
      )}
    </Card>
  );
}
