import type { NewKey } from '@einvoice/core/api/key';
import { keyLink } from '@einvoice/core/connection';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useSession } from '../../state';
import { Button, Dialog, FieldLabel, Figure, Notice, Stack, Text } from '../../ui';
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
  return (
    <Dialog
      title={t.newKey(name)}
      onClose={onClose}
      actions={<Button grow kind="main" label={words.done} onPress={onClose} />}
    >
      <Notice tone="warn" text={t.shownOnce} />
      <QrCode text={keyLink({ serverUrl, apiKey: key })} label={t.qrCode} />
      <Text size="caption" color="faded" align="center">
        {t.scanIt}
      </Text>
      <ToCopy label={t.key} value={key} />
      <ToCopy label={t.server} value={serverUrl} />
    </Dialog>
  );
}

function ToCopy({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap="none">
      <FieldLabel>{label}</FieldLabel>
      <Figure style={{ userSelect: 'all' }}>{value}</Figure>
    </Stack>
  );
}
