import type { SellerOverview } from '@einvoice/core/api/seller';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSellerSearch } from '../components/sellers/search';
import { SellerBadges } from '../components/sellers/SellerBadges';
import { sellerTexts } from '../components/sellers/texts';
import { useTexts } from '../i18n';
import { useDevice, useSellers } from '../state';
import { Button, Dialog, Icon, ListRow, Ruled, space } from '../ui';

interface SellerDialogProps {
  /** A tax ID. */
  chosen: string;
  /** Empty until it has been read. The names do not wait for it. */
  overview: SellerOverview[];
  onChoose: (taxId: string) => void;
  onOverview: () => void;
  onClose: () => void;
}

export function SellerDialog({
  chosen,
  overview,
  onChoose,
  onOverview,
  onClose,
}: SellerDialogProps): ReactNode {
  const t = useTexts(sellerTexts);
  const { hasScreenKeyboard } = useDevice();
  const { found, field } = useSellerSearch(useSellers());
  const only = found.length === 1 && found[0];
  return (
    <Dialog
      title={t.switch}
      onClose={onClose}
      closeOnBackdrop
      actions={<Button grow label={t.overview} onPress={onOverview} />}
    >
      {field({
        autoFocus: !hasScreenKeyboard,
        submitBehavior: 'submit',
        onSubmitEditing: () => only && onChoose(only.taxId),
      })}
      <View style={{ marginHorizontal: -space.lg }}>
        <Ruled>
          {found.map((seller) => (
            <ListRow
              key={seller.taxId}
              title={seller.name}
              selected={seller.taxId === chosen}
              trailing={seller.taxId === chosen && <Icon glyph={Check} />}
              onPress={() => onChoose(seller.taxId)}
            >
              <SellerBadges
                {...seller}
                alerts={overview.find(({ taxId }) => taxId === seller.taxId)?.alerts}
              />
            </ListRow>
          ))}
        </Ruled>
      </View>
    </Dialog>
  );
}
