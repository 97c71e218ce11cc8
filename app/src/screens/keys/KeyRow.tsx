import type { ApiKey } from '@einvoice/core/api/key';
import { taiwanDate } from '@einvoice/core/time';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Badge, Button, formatDateTime, Row, Stack, Text } from '../../ui';
import { texts } from './texts';

interface KeyRowProps {
  apiKey: ApiKey;
  onAsk: (change: 'rotate' | 'revoke') => void;
}

export function KeyRow({ apiKey, onAsk }: KeyRowProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { name, role, merchantId, createdAt, lastUsedAt, revokedAt } = apiKey;
  const live = revokedAt === null;
  // Revoking its own key would lock this device out, so that is done from another.
  const own = useHealth().keyName === name && live;
  return (
    <Row role="group" aria-label={name} wrap padding="lg">
      <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 }}>
        <Row wrap>
          <Text bold color={live ? 'ink' : 'faded'}>
            {name}
          </Text>
          {own && <Badge icon={Smartphone} label={t.thisDevice} />}
        </Row>
        <Text color="faded">{words.role[role]}</Text>
        {merchantId && <Text color="faded">{t.merchant(merchantId)}</Text>}
        <Text size="caption" color="faded">
          {lastUsedAt ? t.lastUsed(formatDateTime(lastUsedAt)) : t.neverUsed}
        </Text>
        <Text size="caption" color="faded">
          {live ? t.createdAt(taiwanDate(createdAt)) : t.revokedAt(taiwanDate(revokedAt))}
        </Text>
      </Stack>
      {live && (
        <Row gap="none" style={{ marginLeft: 'auto' }}>
          {!own && <Button kind="plain" label={t.revoke} onPress={() => onAsk('revoke')} />}
          <Button kind="plain" label={t.rotate} onPress={() => onAsk('rotate')} />
        </Row>
      )}
    </Row>
  );
}
