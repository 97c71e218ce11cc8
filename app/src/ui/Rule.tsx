import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, useColors } from './theme';

/** Dashed between rows; `heavy` above a total and under a header. */
export function Rule({ heavy }: { heavy?: boolean }): ReactNode {
  const colors = useColors();
  if (heavy) return <View style={{ height: sizes.heavyRule, backgroundColor: colors.ink }} />;
  return (
    <View style={styles.slit}>
      <View style={[styles.dashedBox, { borderColor: colors.rule }]} />
    </View>
  );
}

// iOS dashes a border only if all four sides have it, so one side of a box shows through a slit.
const styles = StyleSheet.create({
  slit: { height: 1, overflow: 'hidden', alignSelf: 'stretch' },
  dashedBox: { height: 4, marginHorizontal: -1, borderWidth: 1, borderStyle: 'dashed' },
});
