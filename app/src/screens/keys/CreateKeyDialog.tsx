import { ROLES, type NewKey, type Role } from '@einvoice/core/api/key';
import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useFieldTexts, useTexts, useWords } from '../../i18n';
import { useCreateKey } from '../../queries/keys';
import { ConfirmDialog, Field, optionsOf, Segmented } from '../../ui';
import { texts } from './texts';

interface CreateKeyDialogProps {
  onCreated: (key: NewKey) => void;
  onClose: () => void;
}

export function CreateKeyDialog({ onCreated, onClose }: CreateKeyDialogProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const fieldTexts = useFieldTexts();
  const [name, setName] = useState('');
  const [role, setRole] = useState<Role>('cashier');
  const create = useCreateKey({ name: name.trim(), role }, onCreated);
  const [nameError] = fieldErrors(create.error);
  return (
    <ConfirmDialog
      title={t.create}
      confirmLabel={t.createConfirm}
      busy={create.busy}
      error={!nameError && create.error}
      onConfirm={create.run}
      onClose={onClose}
    >
      <Field
        autoFocus
        label={t.name}
        hint={t.nameHint}
        error={nameError && fieldTexts[nameError.code]}
        value={name}
        onChangeText={setName}
      />
      <Segmented
        label={t.role}
        hint={t.roleHint[role]}
        options={optionsOf(ROLES, words.role)}
        value={role}
        onChange={setRole}
      />
    </ConfirmDialog>
  );
}
