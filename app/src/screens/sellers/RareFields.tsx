import { ZERO_TAX_REASONS } from '@einvoice/core/api/invoice';
import { VOID_BEFORE_PICKUP, VOID_UNTIL } from '@einvoice/core/api/seller';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { FormField } from '../../components/form/FormField';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Card, Fold, optionsOf, Segmented, Select, SwitchRow } from '../../ui';
import { formTexts } from './form-texts';
import type { SellerValues, SellerControl } from './values';

interface RareFieldsProps {
  control: SellerControl;
  hasLinkingApiKey: boolean;
}

interface Choice<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

function useChoice<Name extends keyof SellerValues>(
  control: SellerControl,
  name: Name,
): Choice<SellerValues[Name]> {
  const { value, onChange } = useController({ control, name }).field;
  return { label: useTexts(formTexts).label[name], value, onChange };
}

export function RareFields({ control, hasLinkingApiKey }: RareFieldsProps): ReactNode {
  const t = useTexts(formTexts);
  const { zeroTaxReasons } = useTexts(terms);
  const { errors } = useFormState({ control });
  const beforePickup = useChoice(control, 'voidBeforePickup');
  const until = useChoice(control, 'voidUntil');
  const combinations = useChoice(control, 'carrierCombinations');
  const zeroTaxReason = useChoice(control, 'zeroTaxReason');
  const dropsKey = useChoice(control, 'dropsLinkingApiKey');
  return (
    <Card>
      <Fold label={t.more} reveal={errors.memberCarrierType ?? errors.linkingApiKey}>
        <Segmented
          {...beforePickup}
          options={optionsOf(VOID_BEFORE_PICKUP, t.voidBeforePickup)}
          hint={t.voidBeforePickupHint}
        />
        <Segmented
          {...until}
          options={optionsOf(VOID_UNTIL, t.voidUntil)}
          hint={t.voidUntilHint[until.value]}
        />
        <SwitchRow {...combinations} hint={t.combinationsHint} />
        <Select
          {...zeroTaxReason}
          options={[{ value: null, label: t.none }, ...optionsOf(ZERO_TAX_REASONS, zeroTaxReasons)]}
          hint={t.zeroTaxReasonHint}
        />
        <FormField
          control={control}
          name="memberCarrierType"
          label={t.label.memberCarrierType}
          keypad="code"
          hint={t.memberCarrierHint}
          causes={{
            invalid_format: t.memberCarrierHint,
            not_allowed: t.needsSettings('PUBLIC_URL, SMTP_URL'),
          }}
        />
        {!dropsKey.value && (
          <FormField
            control={control}
            name="linkingApiKey"
            label={t.label.linkingApiKey}
            keypad="secret"
            autoComplete="new-password"
            hint={hasLinkingApiKey ? t.keptIfEmpty : t.linkingHint}
            causes={{ not_allowed: t.needsSettings('LINKING_API_URL') }}
          />
        )}
        {hasLinkingApiKey && <SwitchRow {...dropsKey} />}
      </Fold>
    </Card>
  );
}
