import type { SellerProfile } from '@einvoice/core/api/seller';
import { taiwanDate } from '@einvoice/core/time';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { useSellerWrites } from '../../queries/sellers';
import { Card, Notice, toast } from '../../ui';
import { texts } from './texts';

export function Retirement({
  seller: { taxId, name, retiredAt },
}: {
  seller: SellerProfile;
}): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const { sellerTaxId } = useHealth();
  const writes = useSellerWrites();
  const step = retiredAt ? 'reinstate' : 'retire';

  async function remove(): Promise<void> {
    await writes.remove(taxId);
    toast(t.remove.done);
    // If it was the shown seller, its screens have closed already.
    if (taxId !== sellerTaxId) navigation.popTo('Sellers');
  }

  return (
    <Card>
      {retiredAt !== null && <Notice text={t.retiredOn(taiwanDate(retiredAt))} />}
      <ConfirmButton
        key={step}
        label={t[step].label}
        question={{ title: t[step].title(name), text: t[step].text, destructive: !retiredAt }}
        onConfirm={() => writes[step](taxId).then(() => toast(t[step].done))}
      />
      <ConfirmButton
        kind="plain"
        destructive
        label={t.remove.label}
        question={{ title: t.remove.title(name), text: t.remove.text, destructive: true }}
        onConfirm={remove}
      />
    </Card>
  );
}
