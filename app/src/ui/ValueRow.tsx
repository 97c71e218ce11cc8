import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from './format';
import { Rule } from './Rule';
import { Row, Stack } from './Stack';
import { Figure, Text } from './Text';
import { space, type ColorName } from './theme';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  /** Sets the value in the monospaced face. */
  figure?: boolean;
  bold?: boolean;
  /** For both the label and the value. */
  color?: ColorName;
}

/** A line of a receipt: the label on the left and the value flush right. */
export function ValueRow({ label, value, figure, bold, color }: ValueRowProps): ReactNode {
  const Value = figure ? Figure : Text;
  return (
    <Row wrap style={styles.line}>
      <Text color={color ?? (bold ? 'ink' : 'faded')} bold={bold}>
        {label}
      </Text>
      <View style={styles.value}>
        {typeof value === 'object' ? (
          value
        ) : (
          <Value style={styles.wrapping} selectable align="right" bold={bold} color={color}>
            {value}
          </Value>
        )}
      </View>
    </Row>
  );
}

/** A line that is left out when there is no such value. */
export function Fact(row: {
  label: string;
  value: string | false | null;
  figure?: boolean;
}): ReactNode {
  return row.value ? <ValueRow {...row} /> : null;
}

export function TotalRow({ label, amount }: { label: string; amount: number }): ReactNode {
  return (
    <Stack gap="sm">
      <Rule heavy />
      <ValueRow bold label={label} value={<Figure size="total">{formatMoney(amount)}</Figure>} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.lg, rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
  wrapping: { maxWidth: '100%' },
});
