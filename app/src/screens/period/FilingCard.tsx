import type { FilingFigures } from '@einvoice/core/api/period';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n';
import {
  Card,
  FieldLabel,
  Figure,
  formatNumber,
  Notice,
  Row,
  Rule,
  Ruled,
  Stack,
  Text,
  useColors,
  ValueRow,
} from '../../ui';
import { filingTexts } from './texts';

const SECTIONS = [
  { name: 'sales', boxes: [5, 6, 7, 15] },
  { name: 'allowances', boxes: [17, 18, 19] },
  { name: 'totals', boxes: [21, 22, 23] },
] as const;

const BOX_NAMES = {
  5: 'taxable',
  6: 'tax',
  7: 'zeroDirect',
  15: 'zeroCustoms',
  17: 'taxable',
  18: 'tax',
  19: 'zero',
  21: 'taxable',
  22: 'tax',
  23: 'zero',
  25: 'total',
} as const;

export function FilingCard({ filing }: { filing: FilingFigures }): ReactNode {
  const t = useTexts(filingTexts);
  return (
    <Card title={t.title}>
      {filing.form === '403' && <Notice tone="warn" title={t.form403} text={t.form403Text} />}
      <Ruled>
        {SECTIONS.map(({ name, boxes }) => (
          <Stack key={name} gap="xs">
            <FieldLabel>{t[name]}</FieldLabel>
            {boxes.map((box) => (
              <BoxRow key={box} box={box} filing={filing} />
            ))}
          </Stack>
        ))}
      </Ruled>
      <Rule heavy />
      <BoxRow bold box={25} filing={filing} />
      <Rule />
      <Stack gap="xs">
        {(['exemptSales', 'exemptAllowances', 'invoicesUsed'] as const).map((name) => (
          <ValueRow key={name} figure label={t[name]} value={formatNumber(filing[name])} />
        ))}
      </Stack>
      <Text size="caption" color="faded">
        {t.note}
      </Text>
    </Card>
  );
}

interface BoxRowProps {
  box: keyof typeof BOX_NAMES;
  filing: FilingFigures;
  bold?: boolean;
}

function BoxRow({ box, filing, bold }: BoxRowProps): ReactNode {
  const t = useTexts(filingTexts);
  const colors = useColors();
  return (
    <Row role="group" aria-label={t.box(box)}>
      <Figure
        size="caption"
        color="faded"
        align="center"
        style={[styles.box, { borderColor: colors.rule }]}
      >
        {box}
      </Figure>
      <Text bold={bold} color={bold ? 'ink' : 'faded'} style={styles.name}>
        {t[BOX_NAMES[box]]}
      </Text>
      <Figure selectable bold={bold}>
        {formatNumber(filing[`box${box}`])}
      </Figure>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: 26, borderWidth: 1 },
  name: { flex: 1 },
});
