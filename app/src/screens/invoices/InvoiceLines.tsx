import type { Invoice, Line } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { Button, Figure, formatNumber, Row, Stack, Text } from '../../ui';
import { detailTexts } from './detail-texts';

// An invoice may have 9,999.
const LINES_AT_A_TIME = 200;

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  const left = invoice.items.length - shown;
  return (
    <Stack gap="sm">
      {invoice.items.slice(0, shown).map((line) => (
        <LineRow key={line.seq} line={line} ownTaxType={invoice.taxType === 'mixed'} />
      ))}
      {left > 0 && (
        <Button
          label={t.moreLines(formatNumber(left))}
          onPress={() => setShown(shown + LINES_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}

function LineRow({ line, ownTaxType }: { line: Line; ownTaxType: boolean }): ReactNode {
  const words = useWords();
  const quantity = [formatNumber(line.quantity), line.unit].filter(Boolean).join(' ');
  return (
    <Row align="flex-start" gap="lg">
      <Stack gap="none" grow>
        <Text selectable>{line.description}</Text>
        <Figure size="caption" color="faded">
          {quantity} × {formatNumber(line.unitPrice)}
          {ownTaxType && ` · ${words.taxType[line.taxType]}`}
        </Figure>
      </Stack>
      <Figure>{formatNumber(line.amount)}</Figure>
    </Row>
  );
}
