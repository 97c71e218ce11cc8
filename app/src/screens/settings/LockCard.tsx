import { useState, type ReactNode } from 'react';
import { useBiometricsAvailable } from '../../components/lock/biometrics';
import { PasscodeCheck } from '../../components/lock/PasscodeCheck';
import { lockTexts } from '../../components/lock/texts';
import { useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { useDevice, useIsDemo } from '../../state';
import { changeLock, removeLock, useLock } from '../../state/lock';
import { Button, Card, Dialog, ErrorNotice, Notice, Segmented, SwitchRow, toast } from '../../ui';
import { NewPasscode } from './NewPasscode';

const LIMITS_IN_MINUTES = [0, 1, 5, 15];

export function LockCard(): ReactNode {
  const t = useTexts(lockTexts);
  const { biometrics } = useDevice();
  const { config } = useLock();
  const [task, setTask] = useState<'enable' | 'change' | 'turnOff' | null>(null);
  const change = useAction(changeLock);
  const close = (): void => setTask(null);
  // Another window has turned the lock off, so there is no passcode to ask for.
  if (!config && task && task !== 'enable') close();

  async function turnOff(): Promise<void> {
    if (config?.biometricEnabled) await biometrics.forget();
    await removeLock();
    close();
  }

  return (
    <Card title={t.title}>
      <SwitchRow
        label={t.enable}
        hint={t.enableHint}
        value={config !== null}
        onChange={(on) => setTask(on ? 'enable' : 'turnOff')}
      />
      {config && (
        <>
          <BiometricSwitch enabled={config.biometricEnabled} />
          <Segmented
            label={t.limit}
            options={LIMITS_IN_MINUTES.map((count) => ({
              value: count * 60,
              label: t.minutes(count),
            }))}
            value={config.backgroundLimitSec}
            onChange={(backgroundLimitSec) => change.run({ backgroundLimitSec })}
          />
          <ErrorNotice error={change.error} />
          <Button label={t.change} onPress={() => setTask('change')} />
        </>
      )}
      {task && (
        <Dialog title={t[task]} onClose={close}>
          {task === 'enable' && <NewPasscode onSaved={close} />}
          {task === 'change' && <ChangePasscode onDone={close} />}
          {task === 'turnOff' && <PasscodeCheck onPass={turnOff} />}
        </Dialog>
      )}
    </Card>
  );
}

function ChangePasscode({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(lockTexts);
  const [checked, setChecked] = useState(false);

  function finish(): void {
    toast(t.changed);
    onDone();
  }

  return checked ? (
    <NewPasscode onSaved={finish} />
  ) : (
    <PasscodeCheck onPass={() => setChecked(true)} />
  );
}

function BiometricSwitch({ enabled }: { enabled: boolean }): ReactNode {
  const t = useTexts(lockTexts);
  const { biometrics } = useDevice();
  const available = useBiometricsAvailable();
  const demo = useIsDemo();
  const [declined, setDeclined] = useState(false);

  const toggle = useAction(async (wanted: boolean) => {
    const biometricEnabled = wanted && (await biometrics.enrol(t.biometricPrompt));
    if (!biometricEnabled) await biometrics.forget();
    await changeLock({ biometricEnabled });
    setDeclined(wanted && !biometricEnabled);
  });

  // An enrolment lives on the device, where the demo must leave nothing.
  if (demo) return null;
  return (
    <>
      <SwitchRow
        label={t.biometrics}
        hint={available ? undefined : t.noBiometrics}
        disabled={!available}
        value={enabled && available}
        onChange={toggle.run}
      />
      {declined && <Notice tone="warn" text={t.notEnrolled} />}
      <ErrorNotice error={toggle.error} />
    </>
  );
}
