import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from './format';
import { Icon, type Glyph } from './Icon';
import { Rule } from './Rule';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Figure, Text } from './Text';
import { sizes, space, useColors } from './theme';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  /** Sets the value in the monospaced face. */
  figure?: boolean;
  bold?: boolean;
}

/** A line of a receipt: the label on the left and the value flush right. */
export function ValueRow({ label, value, figure, bold }: ValueRowProps): ReactNode {
  const Value = figure ? Figure : Text;
  return (
    <Row wrap style={styles.line}>
      <Text color={bold ? 'ink' : 'faded'} bold={bold}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'object' ? (
          value
        ) : (
          <Value style={styles.wrapping} selectable align="right" bold={bold}>
            {value}
          </Value>
        )}
      </View>
    </Row>
  );
}

export function TotalRow({ label, amount }: { label: string; amount: number }): ReactNode {
  return (
    <Stack gap="sm">
      <Rule heavy />
      <ValueRow bold label={label} value={<Figure size="total">{formatMoney(amount)}</Figure>} />
    </Stack>
  );
}

interface ListRowProps {
  title?: string;
  detail?: string;
  icon?: Glyph;
  /** Under the title, or in place of it. */
  children?: ReactNode;
  trailing?: ReactNode;
  /** Shows that the row opens another screen. */
  chevron?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  children,
  trailing,
  chevron,
  selected,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <Row gap="md" style={styles.listRow}>
      {icon && <Icon glyph={icon} size={22} />}
      <Stack gap="xs" grow>
        {title ? <Text bold>{title}</Text> : null}
        {detail ? (
          <Text size="caption" color="faded">
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing}
      {chevron && <Icon glyph={ChevronRight} color="faded" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Tappable
      aria-current={selected}
      onPress={() => onPress()}
      style={selected && { backgroundColor: colors.pressed }}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.lg, rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  wrapping: { maxWidth: '100%' },
  listRow: { minHeight: sizes.mainButton, paddingHorizontal: space.lg, paddingVertical: space.md },
});
