import { PAYMENTS, type Payment } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useUsualPayment } from '../../state/preferences';
import { optionsOf, Segmented } from '../../ui';
import type { SaleValues } from './values';
import { Entries } from './Entries';
import { applyEdit, useSaleForm } from './form';

/** Beside Submit, on a device that is set to record the method of payment. */
export function PaymentChoice(): ReactNode {
  const term = useTexts(terms);
  const form = useSaleForm();
  const usual = useUsualPayment();
  const chosen = useWatch<SaleValues, 'payment'>({ name: 'payment' });
  return (
    <Entries style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Segmented<Payment | null>
        hideLabel
        label={term.payment}
        options={optionsOf(PAYMENTS, term.payments)}
        value={chosen ?? usual}
        onChange={(payment) => applyEdit(form, { payment })}
      />
    </Entries>
  );
}
