import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../i18n';
import { IconButton } from './Button';
import { Rule } from './Rule';
import { Row, Stack } from './Stack';
import { TapShield } from './TapShield';
import { Heading } from './Text';
import { sizes, space, useColors } from './theme';

/** True under the lock or another screen. A dialog floats above every view, so it hides itself. */
export const Covered = createContext(false);

/** Hears that the user is leaving the screen. Returns the function that stops listening. */
export const OnLeaving = createContext<((listener: () => void) => () => void) | null>(null);

const DISMISSAL_MS = 300;

let openDialogs = 0;

/** Keyboard shortcuts rest while a dialog is open. */
export const isDialogOpen = (): boolean => openDialogs > 0;

function countAsOpen(): () => void {
  openDialogs += 1;
  return () => void (openDialogs -= 1);
}

/** iOS presents nothing while it is dismissing, so a dialog that follows another waits a moment. */
function useReadyToPresent(): boolean {
  const [ready, setReady] = useState(Platform.OS !== 'ios' || !isDialogOpen());
  useEffect(() => {
    if (ready) return;
    const timer = setTimeout(() => setReady(true), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [ready]);
  return ready;
}

function useCloseOnLeaving(onClose: () => void): void {
  const onLeaving = use(OnLeaving);
  const close = useEffectEvent(onClose);
  useEffect(() => onLeaving?.(() => close()), [onLeaving]);
}

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Only for dialogs in which nothing is typed. */
  closeOnBackdrop?: boolean;
  /** For a page of A4. */
  wide?: boolean;
  /** Buttons, which stay in view while the content scrolls. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered, and its screen is in front. */
export function Dialog({
  title,
  onClose,
  closeOnBackdrop,
  wide,
  actions,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();
  const words = useWords();
  const insets = useSafeAreaInsets();
  const covered = use(Covered);
  const ready = useReadyToPresent();
  useEffect(() => (covered ? undefined : countAsOpen()), [covered]);
  useCloseOnLeaving(onClose);
  const margins = { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg };
  return (
    <Modal
      transparent
      visible={!covered && ready}
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => Boolean(closeOnBackdrop)}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            margins,
            wide && { maxWidth: sizes.wide },
            { backgroundColor: colors.paper, borderColor: colors.rule },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label={words.close} icon={X} onPress={onClose} />
          </Row>
          <Rule heavy />
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <Stack padding="lg">{children}</Stack>
          </ScrollView>
          {actions ? (
            <Row wrap align="stretch" justify="flex-end" style={styles.actions}>
              {actions}
            </Row>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
  header: { padding: space.xs, paddingLeft: space.lg },
  actions: { padding: space.lg, paddingTop: space.xs },
});
