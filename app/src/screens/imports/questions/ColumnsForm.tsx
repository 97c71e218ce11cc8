import { ORDER_FIELDS, type OrderField } from '@einvoice/core/api/order-file';
import { missingFields } from '@einvoice/core/imports/columns';
import { useState, type ReactNode } from 'react';
import { useFieldTexts, useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { Card, FieldNote, Select, Text } from '../../../ui';
import { InView } from '../../../ui/InView';
import { QuestionScreen, useAnswering, type QuestionProps } from './QuestionScreen';
import { questionTexts } from './texts';

const SECTIONS = ['items', 'order', 'buyer', 'skipping'] as const;

// prettier-ignore
const SECTION_OF: Record<OrderField, (typeof SECTIONS)[number]> = {
  orderId: 'items', description: 'items', quantity: 'items', unitPrice: 'items', amount: 'items',
  variant: 'items', unit: 'items', taxType: 'items',
  shipping: 'order', surcharge: 'order', discount: 'order', credit: 'order', total: 'order',
  remark: 'order',
  buyerTaxId: 'buyer', buyerName: 'buyer', buyerEmail: 'buyer', buyerAddress: 'buyer',
  carrierCode: 'buyer', donationCode: 'buyer', memberId: 'buyer',
  status: 'skipping', paymentStatus: 'skipping', refund: 'skipping', invoiceNumber: 'skipping',
};

export function ColumnsForm({ file, ...screen }: QuestionProps): ReactNode {
  const t = useTexts(questionTexts);
  const names = { ...useTexts(terms), ...t.fields };
  const { required } = useFieldTexts();
  const answering = useAnswering(screen.found);
  const before = file.choices.columns ?? {};
  const [columns, setColumns] = useState(before);
  const [tries, setTries] = useState(0);
  const missing = missingFields(columns);
  const options = file.columns.map(({ title, samples }) => ({
    value: title,
    label: title,
    detail: samples.length > 0 ? t.samples(samples) : t.emptyColumn,
  }));

  const complaint = (field: OrderField): string => (field === 'unitPrice' ? t.noPrice : required);
  const choice = (field: OrderField): ReactNode => (
    <InView key={field} cue={field === missing[0] && tries}>
      <Select<string | undefined>
        label={names[field]}
        options={[{ value: undefined, label: t.noColumn }, ...options]}
        value={columns[field]}
        hint={options.find(({ value }) => value === columns[field])?.detail}
        error={tries > 0 && missing.includes(field) ? complaint(field) : undefined}
        onChange={(title) => setColumns({ ...columns, [field]: title })}
      />
    </InView>
  );
  return (
    <QuestionScreen
      {...screen}
      title={t.columnsTitle}
      answering={answering}
      unsaved={ORDER_FIELDS.some((field) => columns[field] !== before[field])}
      onSubmit={() => (missing.length > 0 ? setTries(tries + 1) : answering.run({ columns }))}
    >
      <Card>
        <Text>{t.whichColumns}</Text>
        <FieldNote hint={t.remembered} />
      </Card>
      {SECTIONS.map((section) => (
        <Card key={section} title={t.sections[section]}>
          {ORDER_FIELDS.filter((field) => SECTION_OF[field] === section).map(choice)}
        </Card>
      ))}
    </QuestionScreen>
  );
}
