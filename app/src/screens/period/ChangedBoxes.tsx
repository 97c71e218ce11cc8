import type { FilingFigures } from '@einvoice/core/api/period';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { FieldLabel, Figure, formatNumber, Row, space, Stack, Text, ValueRow } from '../../ui';
import { SECTIONS, UNBOXED, type Box } from './boxes';
import { BoxRow } from './BoxRow';
import { filedTexts } from './filed-texts';
import { filingTexts } from './texts';

type FigureName = Exclude<keyof FilingFigures, 'form'>;

/** Only the figures that differ, as they were and as they are. */
export function ChangedBoxes({
  before,
  after,
}: Record<'before' | 'after', FilingFigures>): ReactNode {
  const t = useTexts(filingTexts);
  const legend = useTexts(filedTexts);
  const differs = (name: FigureName): boolean => before[name] !== after[name];

  const change = (name: FigureName): ReactNode => (
    <Figure selectable align="right" color="faded">
      {formatNumber(before[name])} → <Figure bold>{formatNumber(after[name])}</Figure>
    </Figure>
  );
  const row = (box: Box): ReactNode =>
    differs(`box${box}`) && (
      <BoxRow key={box} box={box}>
        {change(`box${box}`)}
      </BoxRow>
    );

  return (
    <Stack gap="xs">
      <Row justify="flex-end">
        <Text size="caption" color="faded">
          {legend.before} → {legend.after}
        </Text>
      </Row>
      {SECTIONS.filter(({ boxes }) => boxes.some((box) => differs(`box${box}`))).map(
        ({ name, boxes }) => (
          <Stack key={name} gap="xs" style={{ marginBottom: space.sm }}>
            <FieldLabel>{t[name]}</FieldLabel>
            {boxes.map(row)}
          </Stack>
        ),
      )}
      {row(25)}
      {UNBOXED.filter(differs).map((name) => (
        <ValueRow key={name} label={t[name]} value={change(name)} />
      ))}
    </Stack>
  );
}
