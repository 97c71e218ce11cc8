import type { SellerProfile } from '@einvoice/core/api/seller';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ForbiddenScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useManagesSellers } from '../../queries/health';
import { useSeller } from '../../state';
import { Empty } from '../../ui';
import { texts } from './texts';

interface WithSellerProps {
  taxId: string;
  children: (seller: SellerProfile) => ReactNode;
}

/** A link can bring anyone here, and can name a seller that has gone. */
export function WithSeller({ taxId, children }: WithSellerProps): ReactNode {
  const t = useTexts(texts);
  const seller = useSeller(taxId);
  if (!useManagesSellers()) return <ForbiddenScreen title={t.seller} />;
  if (seller) return children(seller);
  return (
    <Screen title={t.seller}>
      <Empty icon={SearchX} title={t.gone} />
    </Screen>
  );
}
