import type { PostalAddress, Winner } from '@einvoice/core/api/winner';
import { acceptAddress } from '@einvoice/core/winners/address';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useSaveAddress } from '../../queries/winners';
import { FieldNote, Notice } from '../../ui';
import { resolverOf, useServerErrors } from '../form/errors';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { winnerTexts } from './texts';

type AddressValues = Record<keyof PostalAddress, string>;

const resolver = resolverOf((values: AddressValues) => acceptAddress(values));

interface AddressDialogProps {
  id: string;
  winner: Winner;
  onClose: () => void;
}

export function AddressDialog({ id, winner, onClose }: AddressDialogProps): ReactNode {
  const t = useTexts(winnerTexts);
  const { mail } = useHealth().features;
  const { postTo, buyerEmail } = winner;
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { recipient: '', address: '', ...postTo, phone: postTo?.phone ?? '' },
    resolver,
  });
  const save = useSaveAddress(id, onClose);
  const failure = useServerErrors(setError, save.error);
  const submit = (): Promise<void> => handleSubmit((checked) => save.run(checked))();
  const before = (next: keyof AddressValues) =>
    ({ control, enterKeyHint: 'next', onSubmitEditing: () => setFocus(next) }) as const;

  return (
    <FormDialog
      unsaved={formState.isDirty}
      title={t.addressFor(winner.number)}
      confirmLabel={t.save}
      busy={save.busy}
      error={failure}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField {...before('address')} autoFocus name="recipient" label={t.recipient} />
      <FormField {...before('phone')} name="address" label={t.address} />
      <FormField
        control={control}
        name="phone"
        label={t.phone}
        inputMode="tel"
        onSubmitEditing={submit}
      />
      {mail && buyerEmail && <FieldNote hint={t.addressIsMailed(buyerEmail)} />}
      {winner.printedAt !== null && <Notice tone="warn" text={t.slipIsOld} />}
    </FormDialog>
  );
}
