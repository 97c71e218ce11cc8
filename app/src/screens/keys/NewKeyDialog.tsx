import type { NewKey } from '@einvoice/core/api/key';
import { keyLink } from '@einvoice/core/connection';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useSession } from '../../state';
import { Button, Dialog, Notice, Text } from '../../ui';
import { CopyField } from './CopyField';
import { QrCode } from './QrCode';
import { texts } from './texts';

interface NewKeyDialogProps {
  newKey: NewKey;
  onClose: () => void;
}

export function NewKeyDialog({ newKey: { name, key }, onClose }: NewKeyDialogProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const serverUrl = useSession().credentials?.serverUrl ?? '';
  const [copied, setCopied] = useState<string | null>(null);
  return (
    <Dialog
      title={t.newKey(name)}
      onClose={onClose}
      actions={<Button grow kind="main" label={words.done} onPress={onClose} />}
    >
      <Notice tone="warn" text={t.shownOnce} />
      <CopyField label={t.key} value={key} copied={copied} onCopied={setCopied} />
      <QrCode text={keyLink({ serverUrl, apiKey: key })} label={t.qrCode} />
      <Text size="caption" color="faded" align="center">
        {t.scanIt}
      </Text>
      <CopyField label={t.server} value={serverUrl} copied={copied} onCopied={setCopied} />
    </Dialog>
  );
}
