import type { ApiKey, NewKey } from '@einvoice/core/api/key';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useRotateKey } from '../../queries/keys';
import { ConfirmDialog, Notice, Text } from '../../ui';
import { texts } from './texts';

interface RotateDialogProps {
  apiKey: ApiKey;
  onClose: () => void;
  onRotated: (key: NewKey) => void;
}

export function RotateDialog({ apiKey, onRotated, onClose }: RotateDialogProps): ReactNode {
  const t = useTexts(texts);
  const own = apiKey.name === useHealth().keyName;
  const rotate = useRotateKey(apiKey, onRotated);
  return (
    <ConfirmDialog
      title={t.rotateTitle(apiKey.name)}
      confirmLabel={t.rotate}
      busy={rotate.busy}
      error={rotate.error}
      onConfirm={rotate.run}
      onClose={onClose}
    >
      <Text>{t.rotateText}</Text>
      {apiKey.merchantId && <Notice tone="warn" text={t.rotateEcpay} />}
      {own && <Notice text={t.rotateOwn} />}
    </ConfirmDialog>
  );
}
