import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useHealth } from '../../queries/health';
import { useSeveralSellers } from '../../state';
import { Notice } from '../../ui';

/** Heads a confirmation that would be costly to give for the wrong seller. */
export function ForSeller(): ReactNode {
  const { sellerName, sellerTaxId } = useHealth();
  return useSeveralSellers() && <Notice icon={Store} title={sellerName} text={sellerTaxId} />;
}
