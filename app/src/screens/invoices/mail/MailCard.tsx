import type { Invoice } from '@einvoice/core/api/invoice';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { useCauseText } from '../../../components/mail/cause';
import { deliveriesOf } from '../../../components/mail/deliveries';
import { MailDialog } from '../../../components/mail/MailDialog';
import { mailTexts } from '../../../components/mail/texts';
import { useTexts } from '../../../i18n';
import { useCan, useHealth } from '../../../queries/health';
import { useReachable } from '../../../state';
import {
  Badge,
  Button,
  Card,
  FieldNote,
  Figure,
  formatDateTime,
  Row,
  Stack,
  Text,
} from '../../../ui';

const LOOKS = {
  none: { icon: Minus },
  requested: { icon: Clock },
  sent: { icon: Check, tone: 'good' },
  deferred: { icon: Clock, tone: 'warn' },
  refused: { icon: CircleAlert, tone: 'warn' },
} as const;

export function MailCard({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(mailTexts);
  const causeText = useCauseText();
  const reachable = useReachable();
  const cashier = useCan('cashier');
  const { mail } = useHealth().features;
  const [sending, setSending] = useState(false);
  const { buyerEmail } = invoice;
  if (!mail || !(buyerEmail || cashier)) return null;
  return (
    <Card title={buyerEmail ? t.title : undefined}>
      {deliveriesOf(invoice).map(({ address, state, at, note }, index) => (
        <Stack key={index} role="group" aria-label={address} gap="xs">
          <Text>{address}</Text>
          <Row wrap justify="space-between">
            <Badge label={t.states[state]} {...LOOKS[state]} />
            {at !== undefined && (
              <Figure size="caption" color="faded">
                {formatDateTime(at)}
              </Figure>
            )}
          </Row>
          <FieldNote hint={causeText(note)} />
        </Stack>
      ))}
      {cashier && (
        <Button
          icon={Mail}
          label={buyerEmail ? t.sendAgain : t.send}
          disabled={!reachable}
          onPress={() => setSending(true)}
        />
      )}
      {sending && <MailDialog invoice={invoice} onClose={() => setSending(false)} />}
    </Card>
  );
}
