import type { CarrierType } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScanButton } from '../../components/ScanButton';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { FieldNote, SwitchRow } from '../../ui';
import { CarrierChoice } from './CarrierChoice';
import { hasTypedCode, mayAlsoPrint, type SaleValues } from './values';
import { carriersFor, chooseCarrier, mayAlsoDonate } from './edits';
import { EmailField } from './EmailField';
import { SaleField } from './fields';
import { applyEdit, useSaleForm, useSaleRules } from './form';
import { useCameraCode } from './scanning';
import { texts } from './texts';

export function CarrierFields({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const form = useSaleForm();
  const rules = useSaleRules();
  const [type, carrierType, printProof] = useWatch<
    SaleValues,
    ['type', 'carrierType', 'printProof']
  >({
    name: ['type', 'carrierType', 'printProof'],
    exact: true,
  });
  const card = useWatch<SaleValues, 'card'>({ name: 'card' });
  const hasOnlyId = useWatch({
    compute: ({ memberId, buyerEmail }: SaleValues) => Boolean(memberId) && !buyerEmail.trim(),
  });
  // A scanned code must not take the focus from where the cashier is typing.
  const [chosenByHand, setChosenByHand] = useState<CarrierType>();
  const carriers = carriersFor({ type, card }, rules);
  const onPaper = carrierType === 'none';
  const mayDoBoth = mayAlsoPrint({ type, carrierType });
  const takeCode = useCameraCode(carrierType === 'donation');
  const camera = <ScanButton label={t.useCamera} onCode={takeCode} />;
  const codeField = {
    trailing: camera,
    autoFocus: chosenByHand === carrierType,
    onSubmitEditing: onDone,
  };

  function choose(choice: CarrierType): void {
    setChosenByHand(choice);
    applyEdit(form, chooseCarrier(form.getValues(), choice, rules));
  }

  function togglePrint(print: boolean): void {
    if (type === 'B2B') applyEdit(form, { printProof: print });
    if (!mayDoBoth) choose(print ? 'none' : 'mobile');
  }

  return (
    <>
      {(carriers.length > 1 || !onPaper) && (
        <CarrierChoice carriers={carriers} value={carrierType} onChange={choose} />
      )}
      {hasTypedCode(carrierType) && (
        <SaleField
          key={carrierType}
          name="carrierCode"
          label={term.carrierCode}
          keypad="code"
          format={t.formats[carrierType]}
          {...codeField}
        />
      )}
      {carrierType === 'member' && (
        <>
          {type === 'B2C' && <EmailField autoFocus={codeField.autoFocus} onDone={onDone} />}
          <SaleField
            name="memberId"
            label={term.memberId}
            autoCapitalize="none"
            autoCorrect={false}
            placeholder={t.optional}
            hint={hasOnlyId ? t.memberUnreachable : t.memberKnownBy[type]}
            onSubmitEditing={onDone}
          />
        </>
      )}
      {carrierType === 'card' && card && (
        <FieldNote hint={t.sameCard(`${card.carrierTypeCode} ${card.carrierCode}`)} />
      )}
      {carrierType === 'donation' && (
        <SaleField
          name="donationCode"
          label={term.donationCode}
          keypad="digits"
          format={t.formats.donation}
          {...codeField}
        />
      )}
      {mayAlsoDonate({ type, carrierType }, rules) && (
        <SaleField
          name="donationCode"
          label={term.donationCode}
          keypad="digits"
          format={t.formats.donation}
          hint={t.alsoDonate}
          onSubmitEditing={onDone}
        />
      )}
      <SwitchRow
        label={t.printProof}
        hint={onPaper ? t.onPaper[type] : t.inCloud}
        value={onPaper || (mayDoBoth && printProof)}
        disabled={carriers.length === 1}
        onChange={togglePrint}
      />
    </>
  );
}
