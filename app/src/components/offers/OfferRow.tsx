import type { Offer } from '@einvoice/core/api/offer';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useIsWaiting } from '../../queries/offers';
import { Badge, Figure, formatDateTime, formatMoney, ListRow, Row, Text } from '../../ui';
import { Deadline } from '../Deadline';
import { offerTexts } from './texts';

const LOOKS = {
  waiting: { icon: Clock },
  agreed: { icon: Check, tone: 'good' },
  declined: { icon: X, tone: 'warn' },
  withdrawn: { icon: Undo },
  expired: { icon: CircleAlert, tone: 'warn' },
} as const;

interface OfferRowProps {
  offer: Offer;
  onPress?: () => void;
  /** A button, shown while it waits. */
  children?: ReactNode;
}

export function OfferRow({ offer, onPress, children }: OfferRowProps): ReactNode {
  const t = useTexts(offerTexts);
  const waiting = useIsWaiting()(offer);
  const state = offer.state === 'waiting' && !waiting ? 'expired' : offer.state;
  return (
    <ListRow onPress={onPress}>
      <Row wrap justify="space-between">
        <Badge label={t.states[state]} {...LOOKS[state]} />
        <Figure bold color={waiting || state === 'agreed' ? 'ink' : 'faded'}>
          {formatMoney(offer.totalAmount)}
        </Figure>
      </Row>
      <Figure size="caption" color="faded">
        {formatDateTime(offer.offeredAt)} · {offer.invoiceNumber}
      </Figure>
      {offer.reason !== null && <Text>{offer.reason}</Text>}
      {waiting && (
        <Row wrap justify="space-between">
          <Deadline dueAt={offer.expiresAt} />
          {children}
        </Row>
      )}
    </ListRow>
  );
}
