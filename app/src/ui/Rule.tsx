import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { NO_LAYER } from './styles';
import { sizes, useColors } from './theme';

/** Dashed between rows; `heavy` above a total and under a header. */
export function Rule({ heavy }: { heavy?: boolean }): ReactNode {
  const colors = useColors();
  if (heavy) return <View style={{ height: sizes.heavyRule, backgroundColor: colors.ink }} />;
  if (Platform.OS === 'web') return <View style={[styles.line, { borderColor: colors.rule }]} />;
  // iOS dashes a border only if all four sides have it, so one side of a box shows through a slit.
  return (
    <View style={styles.slit}>
      <View style={[styles.dashedBox, { borderColor: colors.rule }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', borderTopWidth: 1, borderStyle: 'dashed', ...NO_LAYER },
  slit: { height: 1, overflow: 'hidden', alignSelf: 'stretch' },
  dashedBox: { height: 4, marginHorizontal: -1, borderWidth: 1, borderStyle: 'dashed' },
});
