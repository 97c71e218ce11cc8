import type { ProductDetails } from '@einvoice/core/api/product';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n';
import { Badge, FieldNote, Figure, formatMoney, Row, Stack, Text } from '../../ui';

interface ProductLineProps {
  product: ProductDetails;
  /** A small remark, under the name. */
  note?: string | null;
}

/** A product as a line of a price list. */
export function ProductLine({ product, note }: ProductLineProps): ReactNode {
  const words = useWords();
  const { name, price, unit, barcode, taxType } = product;
  return (
    <Stack gap="xs">
      <Row justify="space-between" align="flex-start" gap="md">
        <Text>
          {name}
          {unit !== null && <Text size="caption" color="faded">{` / ${unit}`}</Text>}
        </Text>
        <Figure bold style={{ flexShrink: 0, maxWidth: '60%' }}>
          {formatMoney(price)}
        </Figure>
      </Row>
      {Boolean(note || barcode || taxType !== 'taxable') && (
        <Row wrap>
          {taxType !== 'taxable' && <Badge label={words.taxType[taxType]} />}
          <FieldNote hint={note ?? undefined} />
          {barcode !== null && (
            <Figure size="caption" color="faded">
              {barcode}
            </Figure>
          )}
        </Row>
      )}
    </Stack>
  );
}
