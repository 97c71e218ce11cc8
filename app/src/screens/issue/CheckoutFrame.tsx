import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space, useColors } from '../../ui';
import type { Scroller } from '../../ui/InView';
import { keepToastsAbove } from '../../ui/Toast';
import type { SaleValues } from './values';
import { useFeedback } from './feedback';

interface CheckoutFrameProps {
  top: ReactNode;
  /** Notices and choices, which scroll when there is no room for them all. */
  children: ReactNode;
  bottom: ReactNode;
}

/** The footer of the form. It gives way to the form, and its top and bottom always stay whole. */
export function CheckoutFrame({ top, children, bottom }: CheckoutFrameProps): ReactNode {
  const colors = useColors();
  const { checkoutHeight = 0, note, stopped, stoppedForCodes } = useFeedback();
  const unknown = useWatch({ compute: ({ unknownCodes }: SaleValues) => unknownCodes[0] });
  const scroller = useRef<Scroller>(null);
  useEffect(() => keepToastsAbove(checkoutHeight), [checkoutHeight]);
  useEffect(
    () => void scroller.current?.scrollTo({ y: 0, animated: false }),
    [note, unknown, stopped, stoppedForCodes],
  );
  return (
    <View
      onLayout={({ nativeEvent }) =>
        useFeedback.setState({ checkoutHeight: nativeEvent.layout.height })
      }
      style={[styles.frame, { backgroundColor: colors.paper, borderColor: colors.rule }]}
    >
      {top}
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.middle}
        contentContainerStyle={styles.column}
      >
        {children}
      </ScrollView>
      <View style={styles.column}>{bottom}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, borderTopWidth: 1, paddingBottom: space.sm },
  middle: { flexGrow: 0, marginTop: space.sm, marginBottom: space.xs },
  column: {
    width: '100%',
    maxWidth: sizes.wide + 2 * space.lg,
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
});
