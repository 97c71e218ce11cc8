import type { ReactNode } from 'react';
import { DisconnectButton } from '../../components/DisconnectButton';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { useDevice, useSession } from '../../state';
import { restore } from '../../state/connection';
import { Button, Card, Notice, ValueRow } from '../../ui';
import { texts } from './texts';

export function ConnectionCard(): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const device = useDevice();
  const navigation = useAppNavigation();
  const { credentials } = useSession();
  const health = useHealth();
  return (
    <Card title={t.connection}>
      <ValueRow label={t.seller} value={health.sellerName} />
      <ValueRow figure label={t.sellerTaxId} value={health.sellerTaxId} />
      {credentials ? (
        <>
          <ValueRow label={t.server} value={credentials.serverUrl} />
          <ValueRow label={t.key} value={`${health.keyName} · ${words.role[health.role]}`} />

          <Button label={t.edit} onPress={() => navigation.navigate('Connection')} />
          <DisconnectButton />
        </>
      ) : (
        <Notice text={t.demo}>
          <Button label={words.exitDemo} onPress={() => restore(device)} />
        </Notice>
      )}
    </Card>
  );
}
