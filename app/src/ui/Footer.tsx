import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, useColors } from './theme';
import { keepToastsAbove } from './Toast';

/** Under a screen's content. It scrolls only when large text or a keyboard leaves it no room. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => keepToastsAbove(height), [height]));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { backgroundColor: colors.paper, borderColor: colors.rule }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, borderTopWidth: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
