import { useEffect, type MouseEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { sizes } from './theme';

export const DOUBLE_TAP_MS = 350;

// A browser would take the focus from the field that the first tap gave it to.
const KEEP_FOCUS = Platform.select<object>({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

const useLastTap = create<{ spot?: { left: number; top: number } }>(() => ({}));

/** A press from a keyboard or a screen reader has no place, and needs no shield. */
export function shieldTap(event?: GestureResponderEvent): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) useLastTap.setState({ spot: { left: pageX, top: pageY } });
}

/**
 * Covers the spot that was just tapped, so that the second half of a double tap does not press
 * whatever the first has brought under the finger. Its parent must fill the window.
 */
export function TapShield(): ReactNode {
  const { spot } = useLastTap();

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      <View collapsable={false} style={[styles.shield, spot]} {...KEEP_FOCUS} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A shield that stuck out would give the page scroll bars.
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    margin: -sizes.target / 2,
  },
});
