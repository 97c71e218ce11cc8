import type { Setup, SetupStep } from '@einvoice/core/api/setup';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ComponentType, ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useChangeSetup, useSetup } from '../../queries/setup';
import { Button, Card, ErrorNotice, ListRow, Loaded, Notice, Text } from '../../ui';
import { AdminOnly } from './AdminOnly';
import { CertificateStep } from './CertificateStep';
import { checkupTexts } from './checkup-texts';
import { MailStep } from './MailStep';
import { FolderStep, PrinterStep, TrackStep, UploadStep } from './SellingSteps';
import type { StepProps } from './Step';
import { texts } from './texts';
import { WithdrawalStep } from './WithdrawalStep';

const STEPS: Record<SetupStep, ComponentType<StepProps>> = {
  folder: FolderStep,
  track: TrackStep,
  upload: UploadStep,
  printer: PrinterStep,
  alertMail: MailStep,
  withdrawal: WithdrawalStep,
  certificate: CertificateStep,
};

export const SetupScreen = (): ReactNode => (
  <AdminOnly title={useWords().setup}>
    <Checklist />
  </AdminOnly>
);

function Checklist(): ReactNode {
  const t = useTexts(texts);
  const checkup = useTexts(checkupTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const query = useSetup();
  const steps = query.data?.steps;
  const left = steps?.filter(({ state }) => state === 'open').length;
  return (
    <Screen
      title={words.setup}
      subtitle={left ? t.left(left) : undefined}
      width="narrow"
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(setup) => (
          <>
            {left === 0 && <Notice tone="good" title={t.allDone} text={t.allDoneHint} />}
            <Card rows>
              {setup.steps.map(({ step, state }) => {
                // A server that is newer than the app may know more steps.
                const Step = STEPS[step] as ComponentType<StepProps> | undefined;
                return Step && <Step key={step} setup={setup} state={state} />;
              })}
            </Card>
            <Card rows>
              <ListRow
                chevron
                icon={Stethoscope}
                title={checkup.title}
                detail={checkup.detail}
                onPress={() => navigation.navigate('Checkup')}
              />
            </Card>
            {left !== 0 && <Dismissal setup={setup} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Dismissal({ setup: { dismissed } }: { setup: Setup }): ReactNode {
  const t = useTexts(texts);
  const { run, busy, error } = useChangeSetup();
  return (
    <Card>
      <Text size="caption" color="faded">
        {dismissed ? t.dismissed : t.offered}
      </Text>
      <Button
        kind="plain"
        label={dismissed ? t.offerAgain : t.dismiss}
        busy={busy}
        onPress={() => run({ dismissed: !dismissed })}
      />
      <ErrorNotice error={error} />
    </Card>
  );
}
