import type { FieldError } from '@einvoice/core/api/problem';
import { Refusal } from '@einvoice/core/refusal';
import type { ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useFieldTexts, useTexts } from '../../i18n';
import { useSeveralSellers } from '../../state';
import { ErrorNotice, Notice, Text } from '../../ui';
import { addTexts } from './add-texts';

/** Names each bad row of the file, and its column. */
export function ImportFailure({ error }: { error: Error }): ReactNode {
  const t = useTexts(addTexts);
  const otherTrack = error instanceof Refusal ? error.extras.otherTrack : undefined;
  const errors = fieldErrors(error);
  const lacksSeller = useSeveralSellers() && errors.some(({ code }) => code === 'other_seller');
  const causes = {
    ...useFieldTexts(),
    not_allowed: t.generalTaxOnly,
    ...(otherTrack && { duplicate: t.overlap(otherTrack) }),
    ...(lacksSeller && { other_seller: t.unknownSeller }),
  };
  const columns: Record<string, string> = t.field;
  if (errors.length === 0) return <ErrorNotice error={error} />;

  function describe({ field, code }: FieldError): string {
    const [, row, column = ''] = field.split('.');
    if (!row) return t.notTrackFile;
    return [t.row(row), columns[column], causes[code]].filter(Boolean).join(' · ');
  }

  const advice = lacksSeller ? t.unknownSellerAdvice : t.importAdvice;
  return (
    <>
      <Notice tone="bad" title={t.notImported} text={errors.map(describe).join('\n')} />
      <Text>{otherTrack ? t.overlapAdvice : advice}</Text>
    </>
  );
}
