import {
  createContext,
  use,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { NO_LAYER } from './styles';
import { space } from './theme';

type Box = ComponentRef<typeof View>;
export type Scroller = ComponentRef<typeof ScrollView>;

/** The screen's scroll view. */
export const ScrollerContext = createContext<RefObject<Scroller | null>>({ current: null });

const measure = (box: Box): Promise<{ top: number; height: number }> =>
  new Promise((resolve) =>
    box.measureInWindow((_x, top, _width, height) => resolve({ top, height })),
  );

/** Scrolls no further than it must. */
async function scrollIntoView(box: Box, scroller: Scroller): Promise<void> {
  const [target, frame, content] = await Promise.all([
    measure(box),
    measure(scroller.getNativeScrollRef() as Box),
    measure(scroller.getInnerViewRef() as Box),
  ]);
  const atTop = target.top - content.top - space.xs;
  const atBottom = target.top - content.top + target.height + space.lg - frame.height;
  const y = Math.min(atTop, Math.max(atBottom, frame.top - content.top));
  scroller.scrollTo({ y: Math.max(y, 0), animated: false });
}

/** Scrolls the screen to its children each time that `cue` becomes another truthy value. */
export function InView({ cue, children }: { cue: unknown; children: ReactNode }): ReactNode {
  const scroller = use(ScrollerContext);
  const box = useRef<Box>(null);
  useEffect(() => {
    if (cue && box.current && scroller.current) void scrollIntoView(box.current, scroller.current);
  }, [cue, scroller]);
  return (
    <View ref={box} style={styles.box}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ box: { ...NO_LAYER } });
