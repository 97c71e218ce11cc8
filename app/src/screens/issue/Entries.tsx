import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSending } from './till';

// In a browser, the keyboard reaches what the pointer cannot.
const OUT_OF_REACH = Platform.select<object>({ web: { inert: true } });

/** Controls that change the sale. They are greyed and out of reach while it is being sent. */
export function Entries({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const sending = useSending();
  return (
    <View
      collapsable={false}
      style={[style, sending && styles.resting]}
      {...(sending && OUT_OF_REACH)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  resting: { opacity: 0.6, pointerEvents: 'none' },
});
