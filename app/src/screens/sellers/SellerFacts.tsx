import type { SellerProfile } from '@einvoice/core/api/seller';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useSeller } from '../../state';
import { Fact, Stack } from '../../ui';
import { formTexts } from './form-texts';

export function SellerFacts({ seller }: { seller: SellerProfile }): ReactNode {
  const { label } = useTexts(formTexts);
  const head = useSeller(seller.headTaxId);
  return (
    <Stack gap="xs">
      <Fact figure label={label.taxId} value={seller.taxId} />
      <Fact label={label.address} value={seller.address} />
      <Fact figure label={label.taxRegistration} value={seller.taxRegistration ?? '—'} />
      <Fact figure={!head} label={label.head} value={head?.name ?? seller.headTaxId} />
      <Fact label={label.printers} value={seller.printers.join(', ')} />
      <Fact figure label={label.memberCarrierType} value={seller.memberCarrierType} />
    </Stack>
  );
}
