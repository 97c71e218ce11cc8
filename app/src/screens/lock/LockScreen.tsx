import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useBiometricsAvailable } from '../../components/lock/biometrics';
import { PasscodeCheck } from '../../components/lock/PasscodeCheck';
import { lockTexts } from '../../components/lock/texts';
import { useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { disconnect, useDevice } from '../../state';
import { unlock, useLock } from '../../state/lock';
import { Heading, Icon, IconButton, Stack } from '../../ui';

export function LockScreen(): ReactNode {
  const t = useTexts(lockTexts);
  const enrolled = useLock(({ config }) => config?.biometricEnabled);
  const withBiometrics = useBiometricsAvailable() && enrolled;
  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Stack padding="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
        <Icon glyph={Lock} size={32} />
        <Heading level={1}>{t.locked}</Heading>
        <PasscodeCheck corner={withBiometrics && <BiometricKey />} onPass={unlock} />
        <ForgotPasscode />
      </Stack>
    </ScrollView>
  );
}

/** Asks once by itself, and again when it is pressed. */
function BiometricKey(): ReactNode {
  const t = useTexts(lockTexts);
  const { biometrics } = useDevice();
  const verify = useAction(async () => {
    if (await biometrics.verify(t.biometricPrompt)) await unlock();
  });
  const ask = useEffectEvent(verify.run);
  useEffect(() => ask(), []);
  return <IconButton label={t.useBiometrics} icon={ScanFace} onPress={verify.run} />;
}

function ForgotPasscode(): ReactNode {
  const t = useTexts(lockTexts);
  const device = useDevice();
  return (
    <ConfirmButton
      kind="plain"
      label={t.forgot}
      question={{
        title: t.forgot,
        text: t.forgotText,
        confirmLabel: t.eraseDevice,
        destructive: true,
      }}
      onConfirm={() => disconnect(device)}
    />
  );
}
