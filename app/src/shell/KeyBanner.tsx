import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, type ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { useAppNavigation, type RouteName } from '../navigation/routes';
import { useKeyRefused } from '../state';
import { Button } from '../ui';
import { Banner } from './Banner';

const texts = defineTexts({
  en: { refused: 'This key no longer works', reconnect: 'Reconnect' },
  zh: { refused: '金鑰已失效', reconnect: '重新連接' },
});

/**
 * A refused key opens Connection Setup over the current screen, which keeps what was typed.
 * For whoever leaves without a new key, this leads back there.
 */
export function KeyBanner({ route }: { route: RouteName }): ReactNode {
  const t = useTexts(texts);
  const { navigate } = useAppNavigation();
  const keyRefused = useKeyRefused();
  useEffect(() => {
    if (keyRefused) navigate('Connection');
  }, [keyRefused, navigate]);
  if (!keyRefused || route === 'Connection') return null;

  return (
    <Banner role="status" tone="bad" icon={KeyRound} name={t.refused}>
      <Button
        kind="plain"
        label={t.reconnect}
        onPress={() => navigate('Connection', undefined, { pop: true })}
      />
    </Banner>
  );
}
