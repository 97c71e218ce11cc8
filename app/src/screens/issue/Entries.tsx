import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSending } from './till';

// In a browser, the keyboard reaches what the pointer cannot.
const OUT_OF_REACH = Platform.select<object>({ web: { inert: true } });

/** Controls that change the sale. They are greyed and out of reach while it is being sent. */
export function Entries({ children }: { children: ReactNode }): ReactNode {
  const sending = useSending();
  return (
    <View collapsable={false} style={sending && styles.resting} {...(sending && OUT_OF_REACH)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  resting: { opacity: 0.6, pointerEvents: 'none' },
});
