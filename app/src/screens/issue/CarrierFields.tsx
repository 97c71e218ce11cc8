import type { CarrierType } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScanButton } from '../../components/ScanButton';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Segmented, SwitchRow } from '../../ui';
import type { Draft } from './draft';
import { carriersFor, chooseCarrier, mayAlsoDonate } from './edits';
import { SaleField } from './fields';
import { applyEdit, useSaleForm, useSaleRules } from './form';
import { useCameraCode } from './scanning';
import { texts } from './texts';

export function CarrierFields({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const words = useWords();
  const form = useSaleForm();
  const rules = useSaleRules();
  const [type, carrierType, printProof] = useWatch<Draft, ['type', 'carrierType', 'printProof']>({
    name: ['type', 'carrierType', 'printProof'],
    exact: true,
  });
  // A scanned code must not take the focus from where the cashier is typing.
  const [chosenByHand, setChosenByHand] = useState<CarrierType>();
  const carriers = carriersFor(type, rules);
  const onPaper = carrierType === 'none';
  const mayDoBoth = type === 'B2B' && !onPaper;
  const takeCode = useCameraCode(carrierType === 'donation');
  const camera = <ScanButton label={t.useCamera} onCode={takeCode} />;
  const codeField = {
    trailing: camera,
    autoFocus: chosenByHand === carrierType,
    onSubmitEditing: onDone,
  };

  // A word to a line, so that the choices stand side by side on a phone.
  const nameOf = (choice: CarrierType): string =>
    choice === 'none' ? t.noCarrier : words.carrier[choice].replace(' ', '\n');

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
        <Segmented
          label={t.carrier}
          options={carriers.map((value) => ({ value, label: nameOf(value) }))}
          value={carrierType}
          onChange={choose}
        />
      )}
      {(carrierType === 'mobile' || carrierType === 'citizen') && (
        <SaleField
          key={carrierType}
          name="carrierCode"
          label={term.carrierCode}
          keypad="code"
          format={t.formats[carrierType]}
          {...codeField}
        />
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
