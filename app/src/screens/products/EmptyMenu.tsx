import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { DESTINATION_ICONS } from '../../navigation/icons';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { Button, Empty, Stack } from '../../ui';
import { texts } from './texts';

export function EmptyMenu(): ReactNode {
  const t = useTexts(texts);
  const { navigate } = useAppNavigation();
  const isAdmin = useCan('admin');
  return (
    <Empty
      icon={DESTINATION_ICONS.Products}
      title={t.empty}
      text={isAdmin ? t.emptyHint : t.askAdmin}
    >
      {isAdmin && (
        <Stack gap="sm" style={{ maxWidth: '100%' }}>
          <Button kind="main" icon={Plus} label={t.add} onPress={() => navigate('AddProduct')} />
          <Button label={t.fromSold} onPress={() => navigate('SoldProducts')} />
          <Button label={t.fromSheet} onPress={() => navigate('ImportProducts')} />
        </Stack>
      )}
    </Empty>
  );
}
