import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './Stack';
import { useColors, useLayout } from './theme';

/** List and detail side by side. A phone shows only the list. */
export function Split({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const colors = useColors();
  const phone = useLayout() === 'phone';
  return (
    <Row gap="none" align="stretch" grow>
      <View style={phone ? { flex: 1 } : [styles.list, { borderColor: colors.rule }]}>{list}</View>
      {!phone && <Stack grow>{detail}</Stack>}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { width: '42%', minWidth: 330, maxWidth: 480, borderRightWidth: 1 },
});
