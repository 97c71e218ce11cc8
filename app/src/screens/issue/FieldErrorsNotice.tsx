import type { FieldError } from '@einvoice/core/api/problem';
import { useEffect, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useFieldTexts, useTexts } from '../../i18n';
import { FieldNote, Notice } from '../../ui';
import type { SaleValues } from './values';
import { useIsMember } from './EmailField';
import { useFeedback, type Stop } from './feedback';
import { useSaleForm, useSaleRules } from './form';
import { texts } from './texts';

/** After a submit that errors have stopped: leads to the first, and stays until all are mended. */
export function FieldErrorsNotice({
  stopped,
  errors,
}: {
  stopped: Stop;
  errors: FieldError[];
}): ReactNode {
  const t = useTexts(texts);
  const fieldTexts = useFieldTexts();
  const { setFocus, trigger } = useSaleForm();
  const { memberCarrier } = useSaleRules();
  const setting = useIsMember() && !memberCarrier ? t.needsMemberCarrier : t.needsCombinations;

  useEffect(() => {
    if (stopped.field) setFocus(stopped.field as FieldPath<SaleValues>);
  }, [stopped, setFocus]);

  // react-hook-form checks only the field that has changed, which may have mended another.
  const remaining = errors.map(({ field, code }) => `${field} ${code}`).join();
  useEffect(() => {
    void trigger();
    if (!remaining) useFeedback.setState({ stopped: undefined });
  }, [remaining, trigger]);

  if (!remaining) return null;
  // No one field can show what is wrong with the lines together.
  const inSum = errors.find(({ field }) => field === 'items');
  if (inSum) return <Notice tone="bad" text={fieldTexts[inSum.code]} />;
  // The form offers no such choice, but a reissue may bring one from when the setting was on.
  if (errors.some(({ code }) => code === 'not_allowed')) {
    return <Notice tone="bad" title={t.carrierNotAllowed} text={setting} />;
  }
  // One line, which leaves room for the field above a phone's keyboard.
  return <FieldNote error={t.needsCorrecting} />;
}
