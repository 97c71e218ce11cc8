import type { SellerOverview } from '@einvoice/core/api/seller';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Badge, Figure, Row } from '../../ui';
import { sellerTexts } from './texts';

type SellerBadgesProps = Pick<SellerOverview, 'taxId' | 'retiredAt'> &
  Partial<Pick<SellerOverview, 'alerts'>>;

/** The line under a seller's name: its tax ID, and whatever is out of the ordinary. */
export function SellerBadges({ taxId, retiredAt, alerts }: SellerBadgesProps): ReactNode {
  const t = useTexts(sellerTexts);
  const { critical = 0, warning = 0 } = alerts ?? {};
  return (
    <Row wrap>
      <Figure size="caption" color="faded">
        {taxId}
      </Figure>
      {retiredAt !== null && <Badge icon={Ban} label={t.retired} />}
      {critical > 0 && <Badge tone="bad" icon={TriangleAlert} label={t.critical(critical)} />}
      {warning > 0 && <Badge tone="warn" icon={CircleAlert} label={t.warning(warning)} />}
    </Row>
  );
}
