import type { Sale } from '@einvoice/core/api/invoice';
import { splitEmails } from '@einvoice/core/invoices/buyer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Figure, formatMoney, formatNumber, Stack, Text } from '../../ui';
import { texts } from './texts';

const CODES = ['buyerTaxId', 'carrierCode', 'donationCode'] as const;

/** In a narrower window it would push Submit onto a line of its own. */
const ROOM_FOR_LARGE_TOTAL = 360;

interface LiveTotalProps {
  sale: Omit<Sale, 'items'>;
  backdate: string | null;
  badTaxId: boolean;
}

/** Repeats the buyer's codes and an earlier date, since their own fields may be out of view. */
export function LiveTotal({ sale, backdate, badTaxId }: LiveTotalProps): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const { width } = useWindowDimensions();
  return (
    <Stack
      gap="none"
      role="group"
      aria-label={term.total}
      style={{ flexGrow: 100, maxWidth: '100%' }}
    >
      {CODES.filter((name) => sale[name]).map((name) => (
        <Text
          key={name}
          size="caption"
          bold
          numberOfLines={1}
          color={name === 'buyerTaxId' && badTaxId ? 'bad' : 'ink'}
        >
          {term[name]} {sale[name]}
        </Text>
      ))}
      {sale.carrierType === 'member' && (
        <Text size="caption" bold numberOfLines={1}>
          {t.member} {sale.memberId ?? splitEmails(sale.buyerEmail)[0]}
        </Text>
      )}
      {backdate && (
        <Text size="caption" bold color="warn">
          {t.date} {backdate}
        </Text>
      )}
      <Figure size={width < ROOM_FOR_LARGE_TOTAL ? 'title' : 'total'}>
        {formatMoney(sale.totalAmount)}
      </Figure>
      <Text size="caption" color="faded">
        {t.sums(formatNumber(sale.salesAmount), formatNumber(sale.taxAmount))}
      </Text>
    </Stack>
  );
}
