import type { FieldError } from '@einvoice/core/api/problem';
import { MAX_PRODUCTS } from '@einvoice/core/products/product';
import type { ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useFieldTexts, useTexts } from '../../i18n';
import { ErrorNotice, Notice } from '../../ui';
import { InView } from '../../ui/InView';
import { importTexts } from './import-texts';
import { texts } from './texts';

/** Any more are usually one mistake, down a whole column. */
const MOST_SHOWN = 50;

/** Names each bad row of the file, and its column. */
export function ImportFaults({ error }: { error: Error | null }): ReactNode {
  const t = useTexts(importTexts);
  const usual = useFieldTexts();
  const columns: Record<string, string> = useTexts(texts).field;
  const causes: Record<string, string> = { ...t.faults, 'rows too_many': t.tooMany(MAX_PRODUCTS) };
  if (!error) return null;

  /** Its field is `file`, `rows`, `rows.7` or `rows.7.price`. */
  function describe({ field, code }: FieldError): string {
    const [, row, column = row ? 'row' : field] = field.split('.');
    const cause = causes[`${column} ${code}`] ?? usual[code];
    return [row && t.row(row), columns[column], cause].filter(Boolean).join(' · ');
  }

  const faults = fieldErrors(error);
  const lines = faults.slice(0, MOST_SHOWN).map(describe);
  if (faults.length > MOST_SHOWN) lines.push(t.more(faults.length - MOST_SHOWN));
  return (
    <InView cue={error}>
      {lines.length > 0 ? (
        <Notice tone="bad" title={t.notImported} text={lines.join('\n')} />
      ) : (
        <ErrorNotice error={error} />
      )}
    </InView>
  );
}
