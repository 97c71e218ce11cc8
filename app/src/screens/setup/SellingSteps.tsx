import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { Button } from '../../ui';
import { FindingText } from './FindingText';
import { SkipButton, Step, type StepProps } from './Step';
import { texts } from './texts';

export function FolderStep({ setup: { folderFaults }, state }: StepProps): ReactNode {
  const t = useTexts(texts).folder;
  // They mostly have one cause, and the checkup lists them all.
  const [first] = folderFaults;
  return (
    <Step
      state={state}
      title={t.title}
      text={first ? t.open : t.done}
      details={first && <FindingText finding={first} />}
    />
  );
}

export function TrackStep({ state }: StepProps): ReactNode {
  const t = useTexts(texts).track;
  const navigation = useAppNavigation();
  const open = state === 'open';
  return (
    <Step state={state} title={t.title} text={open ? t.open : t.done}>
      {open && (
        <Button kind="main" compact label={t.go} onPress={() => navigation.navigate('Tracks')} />
      )}
    </Step>
  );
}

export function UploadStep({ setup: { upload, steps }, state }: StepProps): ReactNode {
  const t = useTexts(texts).upload;
  const navigation = useAppNavigation();
  const { platform, features } = useHealth();
  const hasTrack = steps.some((each) => each.step === 'track' && each.state === 'done');
  const text = {
    none: hasTrack ? t.none[platform] : t.needsTrack,
    pending: t.pending,
    taken: features.turnkeyDatabase ? t.taken : t.takenOvernight,
    failed: t.failed,
    uploaded: t.done,
  }[upload];
  const isUnderWay = upload !== 'none' && upload !== 'uploaded';
  const action = isUnderWay ? (
    <Button label={t.follow} onPress={() => navigation.navigate('Transmission')} />
  ) : (
    upload === 'none' &&
    hasTrack && (
      <Button kind="main" compact label={t.issue} onPress={() => navigation.navigate('Issue')} />
    )
  );
  return (
    <Step state={state} title={t.title} text={text}>
      {action}
    </Step>
  );
}

export function PrinterStep({ setup, state }: StepProps): ReactNode {
  const t = useTexts(texts).printer;
  const navigation = useAppNavigation();
  const hasPrinters = useHealth().features.printers.length > 0;
  const text = { done: t.done, skipped: t.skipped, open: hasPrinters ? t.choose : t.open }[state];
  return (
    <Step state={state} title={t.title} text={text}>
      {state !== 'done' && (
        <>
          {state === 'open' && hasPrinters && (
            <Button label={t.go} onPress={() => navigation.navigate('Settings')} />
          )}
          <SkipButton step="printer" setup={setup} />
        </>
      )}
    </Step>
  );
}
