import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { sizes, space, useTheme } from './theme';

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
  const { fills } = useTheme();
  const content = (
    <>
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
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      aria-current={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && fills.pressed]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.mainButton,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
