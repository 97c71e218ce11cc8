import type { ApiKey, NewKey } from '@einvoice/core/api/key';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAction, useDevice, useHealth, useSession } from '../../state';
import { amendConnection } from '../../state/connection';
import { ConfirmDialog, Notice, Text } from '../../ui';
import { texts } from './texts';

interface RotateDialogProps {
  apiKey: ApiKey;
  onClose: () => void;
  onRotated: (key: NewKey) => void;
}

export function RotateDialog({
  apiKey: { id, name },
  onRotated,
  onClose,
}: RotateDialogProps): ReactNode {
  const t = useTexts(texts);
  const { backend, credentials } = useSession();
  const device = useDevice();
  const own = name === useHealth().keyName;
  const rotate = useAction(async () => {
    const rotated = await backend.rotateKey(id);
    onRotated(rotated);
    if (own && credentials) await amendConnection(device, credentials, { apiKey: rotated.key });
  });
  return (
    <ConfirmDialog
      title={t.rotateTitle(name)}
      confirmLabel={t.rotate}
      busy={rotate.busy}
      error={rotate.error}
      onConfirm={rotate.run}
      onClose={onClose}
    >
      <Text>{t.rotateText}</Text>
      {own && <Notice text={t.rotateOwn} />}
    </ConfirmDialog>
  );
}
