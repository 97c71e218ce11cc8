import { tidyCode } from '@einvoice/core/text';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n';
import { useShortcut } from '../../keyboard/keys';
import { Field, FieldLabel, FieldNote, IconButton, Row, sizes, space } from '../../ui';
import { arrangeTexts } from './texts';

interface MoveBarProps {
  /** The chosen row's index. */
  at: number | null;
  count: number;
  onMove: (from: number, to: number) => void;
}

export function MoveBar({ at, ...rest }: MoveBarProps): ReactNode {
  const t = useTexts(arrangeTexts);
  return (
    <Row style={styles.bar}>
      {at === null ? <FieldNote hint={t.pick} /> : <Controls at={at} {...rest} />}
    </Row>
  );
}

function Controls({ at, count, onMove }: MoveBarProps & { at: number }): ReactNode {
  const t = useTexts(arrangeTexts);
  // Text that names no position stays in the field until the row moves or another is chosen.
  const [unfit, setUnfit] = useState<{ at: number; text: string } | null>(null);
  const typed = unfit?.at === at ? unfit.text : null;

  function moveTo(to: number): boolean {
    const fits = Number.isInteger(to) && to >= 0 && to < count;
    if (fits) onMove(at, to);
    setUnfit(null);
    return fits;
  }
  useShortcut('ArrowUp', () => moveTo(at - 1));
  useShortcut('ArrowDown', () => moveTo(at + 1));

  return (
    <>
      <FieldLabel>{t.position}</FieldLabel>
      <Field
        grow
        hideLabel
        selectTextOnFocus
        label={t.position}
        keypad="digits"
        value={typed ?? String(at + 1)}
        error={typed ? t.range(count) : undefined}
        onChangeText={(text) => moveTo(Number(tidyCode(text)) - 1) || setUnfit({ at, text })}
      />
      <IconButton label={t.top} icon={ArrowUpToLine} onPress={() => moveTo(0)} />
      <IconButton repeatable label={t.up} icon={ArrowUp} onPress={() => moveTo(at - 1)} />
      <IconButton repeatable label={t.down} icon={ArrowDown} onPress={() => moveTo(at + 1)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.target + 2 * space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
