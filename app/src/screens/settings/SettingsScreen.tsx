import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { version } from '../../../package.json';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan, useHealth, useManagesSellers } from '../../queries/health';
import { Card, ListRow, Text, ValueRow } from '../../ui';
import { ConnectionCard } from './ConnectionCard';
import { LockCard } from './LockCard';
import { PaymentCard } from './PaymentCard';
import { PreferencesCard } from './PreferencesCard';
import { texts } from './texts';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const health = useHealth();
  const canIssue = useCan('cashier');
  const isAdmin = useCan('admin');
  const managesSellers = useManagesSellers();
  return (
    <Screen title={words.destination.Settings} width="narrow">
      <ConnectionCard />
      {isAdmin && (
        <Card rows>
          <ListRow
            chevron
            icon={KeyRound}
            title={t.keys}
            detail={t.keysDetail}
            onPress={() => navigation.navigate('Keys')}
          />
          <ListRow
            chevron
            icon={ListChecks}
            title={words.setup}
            detail={t.setupDetail}
            onPress={() => navigation.navigate('Setup')}
          />
          {managesSellers && (
            <ListRow
              chevron
              icon={Store}
              title={words.destination.Sellers}
              detail={t.sellersDetail}
              onPress={() => navigation.navigate('Sellers', undefined, { pop: true })}
            />
          )}
        </Card>
      )}
      <PreferencesCard />
      {canIssue && <PaymentCard />}
      <LockCard />
      <Card title={t.about}>
        <ValueRow figure label={t.appVersion} value={version} />
        <ValueRow figure label={t.serverVersion} value={health.version} />
        <ValueRow figure label={t.format} value="MIG 4.1" />
        <ValueRow figure label={t.licence} value="MIT" />
        <Text size="caption" color="faded">
          {t.privacy}
        </Text>
      </Card>
    </Screen>
  );
}
