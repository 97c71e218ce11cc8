import { INVOICE_TYPES, PAYMENTS } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { FormField } from '../../../components/form/FormField';
import { useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { useHealth } from '../../../queries/health';
import { Fold, optionsOf } from '../../../ui';
import { FormChoice } from './choices';
import { outsideTexts } from './texts';
import type { OutsideControl } from './values';

export function BuyerFields({ control }: { control: OutsideControl }): ReactNode {
  const t = useTexts(outsideTexts);
  const term = useTexts(terms);
  const { mail } = useHealth().features;
  const isBusiness = useWatch({ control, name: 'type' }) === 'B2B';
  const { errors } = useFormState({ control });
  const optional = { control, placeholder: t.optional };
  return (
    <>
      <FormChoice
        control={control}
        name="type"
        label={t.buyer}
        options={optionsOf(INVOICE_TYPES, t.buyers)}
      />
      {isBusiness && (
        <FormField control={control} name="buyerTaxId" label={term.buyerTaxId} keypad="digits" />
      )}
      <FormField {...optional} name="buyerName" label={term.buyerName} />
      <Fold
        label={t.more}
        reveal={Boolean(errors.buyerEmail ?? errors.buyerAddress ?? errors.orderId)}
      >
        <FormField
          control={control}
          name="buyerEmail"
          label={term.buyerEmail}
          keypad="email"
          placeholder={mail ? t.emailHint : t.optional}
        />
        {isBusiness && <FormField {...optional} name="buyerAddress" label={term.buyerAddress} />}
        <FormField {...optional} name="orderId" label={term.orderId} />
        <FormChoice
          control={control}
          name="payment"
          label={term.payment}
          options={[
            { value: null, label: term.payments.none },
            ...optionsOf(PAYMENTS, term.payments),
          ]}
        />
      </Fold>
    </>
  );
}
