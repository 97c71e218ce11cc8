import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import { PASSCODE_LENGTH } from '../../state/lock-rules';
import {
  Figure,
  IconButton,
  Row,
  sizes,
  Stack,
  Tappable,
  Text,
  TEXT_SIZES,
  useColors,
} from '../../ui';
import { HardwareKeys } from './HardwareKeys';
import { lockTexts } from './texts';

interface KeypadProps {
  prompt: string;
  error?: string;
  disabled?: boolean;
  /** The key to the left of 0. */
  corner?: ReactNode;
  onComplete: (passcode: string) => void;
}

/** Takes six digits, from its own keys or a hardware keyboard. */
export function Keypad({ prompt, error, disabled, corner, onComplete }: KeypadProps): ReactNode {
  const t = useTexts(lockTexts);
  const colors = useColors();
  const [digits, setDigits] = useState('');

  function press(key: string): void {
    if (disabled) return;
    const typed = key === 'Backspace' ? digits.slice(0, -1) : digits + key;
    const complete = typed.length === PASSCODE_LENGTH;
    setDigits(complete ? '' : typed);
    if (complete) onComplete(typed);
  }

  const digitKey = (digit: string): ReactNode => (
    <View key={digit} style={styles.cell}>
      <Tappable
        repeatable
        disabled={disabled}
        onPress={() => press(digit)}
        style={[styles.key, { borderColor: colors.outline }]}
      >
        <Figure size="title">{digit}</Figure>
      </Tappable>
    </View>
  );

  return (
    <Stack gap="sm" style={styles.pad}>
      <Text align="center" aria-live="polite">
        {prompt}
      </Text>
      <Progress count={digits.length} />
      <Text role="alert" size="caption" color="bad" align="center" style={styles.error}>
        {error}
      </Text>
      {['123', '456', '789'].map((row) => (
        <Row key={row}>{[...row].map(digitKey)}</Row>
      ))}
      <Row>
        <View style={styles.cell}>{corner}</View>
        {digitKey('0')}
        <View style={styles.cell}>
          <IconButton
            repeatable
            label={t.erase}
            icon={Delete}
            disabled={disabled}
            onPress={() => press('Backspace')}
          />
        </View>
      </Row>
      {/* A code's digits would put every passcode after them out of step. */}
      <HardwareKeys onPress={press} onScan={() => setDigits('')} />
    </Stack>
  );
}

function Progress({ count }: { count: number }): ReactNode {
  const t = useTexts(lockTexts);
  const { ink } = useColors();
  return (
    <Row accessible role="img" aria-label={t.entered(count)} gap="lg" padding="sm" justify="center">
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.mark, { borderColor: ink }, index < count && { backgroundColor: ink }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 300, alignSelf: 'center' },
  // Room for two lines, so that the keys stay under the thumb when an error appears.
  error: { minHeight: 2 * TEXT_SIZES.caption.lineHeight },
  cell: { flex: 1 },
  key: { minHeight: 60, alignItems: 'center', borderWidth: 1, borderRadius: sizes.corner },
  mark: { width: 16, height: 16, borderWidth: sizes.heavyRule },
});
