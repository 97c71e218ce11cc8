import type { PeriodReport } from '@einvoice/core/api/period';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import {
  Card,
  FieldLabel,
  Figure,
  formatNumber,
  Notice,
  Rule,
  Ruled,
  Stack,
  Text,
  ValueRow,
} from '../../ui';
import { SECTIONS, UNBOXED, type Box } from './boxes';
import { BoxRow } from './BoxRow';
import { LeftOut } from './LeftOut';
import { filingTexts } from './texts';

export function FilingCard({ report }: { report: PeriodReport }): ReactNode {
  const t = useTexts(filingTexts);
  const { filing } = report;
  const row = (box: Box, bold = false): ReactNode => (
    <BoxRow key={box} box={box} bold={bold}>
      <Figure selectable bold={bold}>
        {formatNumber(filing[`box${box}`])}
      </Figure>
    </BoxRow>
  );
  return (
    <Card title={t.title}>
      {filing.form === '403' && <Notice tone="warn" title={t.form403} text={t.form403Text} />}
      <LeftOut report={report} />
      <Ruled>
        {SECTIONS.map(({ name, boxes }) => (
          <Stack key={name} gap="xs">
            <FieldLabel>{t[name]}</FieldLabel>
            {boxes.map((box) => row(box))}
          </Stack>
        ))}
      </Ruled>
      <Rule heavy />
      {row(25, true)}
      <Rule />
      <Stack gap="xs">
        {UNBOXED.map((name) => (
          <ValueRow key={name} figure label={t[name]} value={formatNumber(filing[name])} />
        ))}
      </Stack>
      <Text size="caption" color="faded">
        {t.note}
      </Text>
    </Card>
  );
}
