import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { useAppNavigation } from '../navigation/routes';
import { Button, Row } from '../ui';

const texts = defineTexts({
  en: { invoicesOf: (id: string) => `Invoices of member ${id}` },
  zh: { invoicesOf: (id) => `會員 ${id} 的發票` },
});

/** Leads to a member's other invoices, one of which may have an address that works. */
export function MemberLink({ memberId }: { memberId: string | null }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  if (!memberId) return null;
  return (
    <Row>
      <Button
        kind="plain"
        icon={ReceiptText}
        label={t.invoicesOf(memberId)}
        onPress={() => navigation.navigate('Invoices', { memberId }, { pop: true })}
      />
    </Row>
  );
}
