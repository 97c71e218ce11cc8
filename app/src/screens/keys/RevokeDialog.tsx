import type { ApiKey } from '@einvoice/core/api/key';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useRevokeKey } from '../../queries/keys';
import { ConfirmDialog, Text, toast } from '../../ui';
import { texts } from './texts';

interface RevokeDialogProps {
  apiKey: ApiKey;
  onClose: () => void;
}

export function RevokeDialog({ apiKey: { id, name }, onClose }: RevokeDialogProps): ReactNode {
  const t = useTexts(texts);
  const revoke = useRevokeKey(id, () => {
    toast(t.revoked);
    onClose();
  });
  return (
    <ConfirmDialog
      destructive
      title={t.revokeTitle(name)}
      confirmLabel={t.revoke}
      busy={revoke.busy}
      error={revoke.error}
      onConfirm={revoke.run}
      onClose={onClose}
    >
      <Text>{t.revokeText}</Text>
    </ConfirmDialog>
  );
}
