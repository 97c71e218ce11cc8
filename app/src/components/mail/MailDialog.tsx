import type { Invoice } from '@einvoice/core/api/invoice';
import { splitEmails } from '@einvoice/core/invoices/buyer';
import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useFieldTexts, useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useHealth } from '../../queries/health';
import { useMailInvoice } from '../../queries/mail';
import { useIsDemo } from '../../state';
import { Field, Notice, toast } from '../../ui';
import { FormDialog } from '../form/FormDialog';
import { addressLine } from '../winners/address-line';
import { CarrierNotice } from './CarrierNotice';
import { mailTexts } from './texts';

export function MailDialog({
  invoice,
  onClose,
}: {
  invoice: Pick<Invoice, 'id' | 'buyerEmail' | 'winner'>;
  onClose: () => void;
}): ReactNode {
  const { winner } = invoice;
  const t = useTexts(mailTexts);
  const fieldTexts = useFieldTexts();
  const { buyerPages } = useHealth().features;
  const [address, setAddress] = useState(invoice.buyerEmail ?? '');
  const mail = useMailInvoice(invoice.id, () => {
    toast(t.queued);
    onClose();
  });
  const [fault] = fieldErrors(mail.error);
  const send = (): void => mail.run(address);

  function edit(text: string): void {
    setAddress(text);
    if (fault) mail.reset();
  }

  // The server takes a blank for the address that it has, which has just been erased here.
  const blank = splitEmails(address).length === 0;
  const edited = address !== (invoice.buyerEmail ?? '');
  return (
    <FormDialog
      unsaved={edited && !blank}
      title={t.send}
      confirmLabel={t.confirm}
      disabled={blank}
      busy={mail.busy}
      error={fault ? null : mail.error}
      onConfirm={send}
      onClose={onClose}
    >
      <Field
        autoFocus
        label={useTexts(terms).buyerEmail}
        keypad="email"
        hint={t.laterMail}
        error={fault && fieldTexts[fault.code]}
        value={address}
        onChangeText={edit}
        onSubmitEditing={blank ? undefined : send}
      />
      <CarrierNotice id={invoice.id} address={address} />
      {winner?.postedAt && (
        <Notice
          tone="warn"
          title={t.originalGone}
          text={winner.postTo ? t.postedTo(addressLine(winner.postTo)) : t.postedWithoutAddress}
        />
      )}
      {buyerPages && invoice.buyerEmail !== null && !winner?.postedAt && (
        <Notice tone={edited ? 'warn' : 'plain'} text={t.endsOldLink} />
      )}
      {useIsDemo() && <Notice text={t.inDemo} />}
    </FormDialog>
  );
}
