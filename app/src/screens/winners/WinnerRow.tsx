import type { Winner } from '@einvoice/core/api/winner';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberLink } from '../../components/MemberLink';
import { Duties } from '../../components/winners/Duties';
import { winnerTexts } from '../../components/winners/texts';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { FieldNote, Figure, formatMoney, ListRow, Row, space } from '../../ui';

export function WinnerRow({ winner }: { winner: Winner }): ReactNode {
  const t = useTexts(winnerTexts);
  const navigation = useAppNavigation();
  const { invoiceId: id, number, buyerEmail, memberId, orderId } = winner;
  const buyer = [buyerEmail, orderId && t.order(orderId)];
  return (
    <View role="group" aria-label={number}>
      <ListRow
        chevron={id !== null}
        onPress={id ? () => navigation.navigate('Invoice', { id }) : undefined}
      >
        <Row wrap justify="space-between">
          <Figure bold>{number}</Figure>
          <Figure bold>{formatMoney(winner.prizeAmount)}</Figure>
        </Row>
        <FieldNote hint={buyer.filter(Boolean).join(' · ')} />
      </ListRow>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
        <Duties winner={winner} />
        <MemberLink memberId={memberId} />
      </View>
    </View>
  );
}
