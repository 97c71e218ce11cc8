import { TAX_TYPES } from '@einvoice/core/api/terms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Badge, optionsOf, Row, Segmented } from '../../ui';
import type { SaleValues } from './values';
import { useSaleForm } from './form';
import { taxTypeOf } from './tax-types';

interface LineTaxTypeProps {
  index: number;
  saleTaxType: SaleValues['taxType'];
}

/** Shows nothing only when the whole sale is taxable. */
export function LineTaxType({ index, saleTaxType }: LineTaxTypeProps): ReactNode {
  const words = useWords();
  if (saleTaxType === 'taxable') return null;
  if (saleTaxType === 'mixed') return <OwnTaxType index={index} />;
  return (
    <Row>
      <Badge label={words.taxType[saleTaxType]} />
    </Row>
  );
}

function OwnTaxType({ index }: { index: number }): ReactNode {
  const words = useWords();
  const { setValue } = useSaleForm();
  const taxType = useWatch({
    compute: (values: SaleValues) => values.items[index] && taxTypeOf(values.items[index], values),
  });
  return (
    <Segmented
      hideLabel
      label={useTexts(terms).taxType}
      options={optionsOf(TAX_TYPES, words.taxType)}
      value={taxType ?? 'taxable'}
      onChange={(choice) => setValue(`items.${index}.taxType`, choice)}
    />
  );
}
