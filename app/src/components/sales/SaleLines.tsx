import type { Line, Sale } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { Button, Figure, formatNumber, Row, Stack, Text } from '../../ui';
import { saleTexts } from './texts';

// An invoice may have 9,999.
const LINES_AT_A_TIME = 200;

export function SaleLines({ items, taxType }: Pick<Sale, 'items' | 'taxType'>): ReactNode {
  const t = useTexts(saleTexts);
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  const left = items.length - shown;
  return (
    <Stack gap="sm">
      {items.slice(0, shown).map((line) => (
        <LineRow key={line.seq} line={line} ownTaxType={taxType === 'mixed'} />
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
