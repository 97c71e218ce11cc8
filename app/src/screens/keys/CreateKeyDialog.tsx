import { ROLES, type NewKey, type Role } from '@einvoice/core/api/key';
import { useState, type ReactNode } from 'react';
import { fieldErrors, isRefused } from '../../backend/errors';
import { useFieldTexts, useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useCreateKey } from '../../queries/keys';
import { useSeveralSellers } from '../../state';
import { ConfirmDialog, Field, Notice, optionsOf, Segmented, SwitchRow } from '../../ui';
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
  const [ecpay, setEcpay] = useState(false);
  const [forAll, setForAll] = useState(false);
  const several = useSeveralSellers();
  const { sellerName } = useHealth();
  // ECPay's calls name no seller, so they need one seller's key.
  const create = useCreateKey(
    { name: name.trim(), role, ...(forAll ? { allSellers: true } : { ecpay }) },
    onCreated,
  );
  const lacksSetting = isRefused(create.error, 'setting_missing');
  const [nameError] = fieldErrors(create.error);
  return (
    <ConfirmDialog
      title={t.create}
      confirmLabel={t.createConfirm}
      busy={create.busy}
      error={!nameError && !lacksSetting && create.error}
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
      {several && (
        <Segmented
          label={t.serves}
          hint={forAll ? t.servesAll : t.servesOnly(sellerName)}
          options={[
            { value: false, label: t.thisSeller },
            { value: true, label: t.allSellers },
          ]}
          value={forAll}
          onChange={setForAll}
        />
      )}
      {!forAll && (
        <SwitchRow label={t.ecpay} hint={t.ecpayHint} value={ecpay} onChange={setEcpay} />
      )}
      {lacksSetting && <Notice tone="bad" text={t.needsSecretKey} />}
    </ConfirmDialog>
  );
}
