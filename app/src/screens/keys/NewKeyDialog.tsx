import type { NewKey } from '@einvoice/core/api/key';
import { keyLink } from '@einvoice/core/connection';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useSession, useSeveralSellers } from '../../state';
import { Button, Dialog, Notice, Text } from '../../ui';
import { CopyField } from './CopyField';
import { QrCode } from './QrCode';
import { texts } from './texts';

/** The demo has no server, so its sample keys come with an address that leads nowhere. */
const DEMO_URL = 'https://invoice.example';

interface NewKeyDialogProps {
  newKey: NewKey;
  onClose: () => void;
}

export function NewKeyDialog({ newKey, onClose }: NewKeyDialogProps): ReactNode {
  const { name, key, merchantId, hashKey, hashIV } = newKey;
  const t = useTexts(texts);
  const words = useWords();
  const serverUrl = useSession().credentials?.serverUrl ?? DEMO_URL;
  const several = useSeveralSellers();
  const { sellerName } = useHealth();
  const [copied, setCopied] = useState<string | null>(null);
  const field = (label: string, value = ''): ReactNode => (
    <CopyField label={label} value={value} copied={copied} onCopied={setCopied} />
  );
  return (
    <Dialog
      title={t.newKey(name)}
      onClose={onClose}
      actions={<Button grow kind="main" label={words.done} onPress={onClose} />}
    >
      <Notice tone="warn" text={t.shownOnce} />
      {several && <Text>{newKey.allSellers ? t.servesAll : t.servesOnly(sellerName)}</Text>}
      {merchantId ? (
        <>
          <Text>{t.ecpayNext}</Text>
          {field('MerchantID', merchantId)}
          {field('HashKey', hashKey)}
          {field('HashIV', hashIV)}
        </>
      ) : (
        <>
          {field(t.key, key)}
          <QrCode text={keyLink({ serverUrl, apiKey: key })} label={t.qrCode} />
          <Text size="caption" color="faded" align="center">
            {t.scanIt}
          </Text>
        </>
      )}
      {field(t.server, serverUrl)}
    </Dialog>
  );
}
