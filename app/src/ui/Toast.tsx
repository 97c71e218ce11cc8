import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Text } from './Text';
import { sizes, space, useColors } from './theme';

const SHOWN_MS = 5_000;

const useToast = create<{ text: string | null }>(() => ({ text: null }));

/** Says that something worked. An error belongs beside its cause, where it stays. */
export function toast(text: string): void {
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost(): ReactNode {
  const colors = useColors();
  const current = useToast();

  useEffect(() => {
    if (current.text === null) return;
    const timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={styles.host}>
      {current.text !== null && (
        <View style={[styles.toast, { backgroundColor: colors.ink, borderColor: colors.paper }]}>
          <Text color="paper">{current.text}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of a screen's footer, and never in the way of a tap.
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 96,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
});
