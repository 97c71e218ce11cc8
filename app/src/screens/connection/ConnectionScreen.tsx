import type { Health } from '@einvoice/core/api/health';
import { readKeyLink, readServerUrl, type Credentials } from '@einvoice/core/connection';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { NoAnswer } from '../../backend/errors';
import { httpBackend } from '../../backend/http-backend';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAction, useDevice } from '../../state';
import { connect, useSessionStore } from '../../state/session';
import { Button, ErrorNotice, Notice, ScanDialog, Screen, Slip, Text, toast } from '../../ui';
import { CredentialFields } from './CredentialFields';
import { DisconnectButton } from './DisconnectButton';
import { texts } from './texts';

async function testAndConnect(credentials: Credentials): Promise<Health> {
  const health = await httpBackend(credentials).health();
  if (!health?.sellerTaxId) throw new NoAnswer('not_our_server');
  await connect({ ...credentials, health });
  return health;
}

export function ConnectionScreen({ navigation }: ScreenProps<'Connection'>): ReactNode {
  const t = useTexts(texts);
  const { suggestedServerUrl } = useDevice();
  const [{ session, contact }] = useState(useSessionStore.getState);
  const formerUrl = session?.credentials?.serverUrl;
  const keyRefused = contact === 'key_refused';
  const [scanning, setScanning] = useState(false);
  const form = useForm<Credentials>({
    defaultValues: { serverUrl: formerUrl ?? suggestedServerUrl ?? '', apiKey: '' },
  });

  const test = useAction(testAndConnect, (health, { serverUrl }) => {
    toast(t.connected(health));
    // A first connection needs no step here: the stack itself changes to the shop's screens.
    if (keyRefused && serverUrl === formerUrl) navigation.goBack();
    else if (session) navigation.reset({ routes: [{ name: 'Invoices' }] });
  });

  const submit = form.handleSubmit(({ serverUrl, apiKey }) =>
    test.run({ serverUrl: readServerUrl(serverUrl) as string, apiKey: apiKey.trim() }),
  );

  function takeCode(code: string): boolean {
    const scanned = readKeyLink(code);
    if (!scanned) return false;
    form.reset(scanned);
    test.run(scanned);
    return true;
  }

  return (
    <Screen title={t.title} width="narrow">
      <Slip>
        {keyRefused && <Notice tone="warn" text={t.keyRefused} />}
        <CredentialFields form={form} onSubmit={submit} />
        <TestFailure error={test.error} />
        <Button kind="main" label={t.test} busy={test.busy} onPress={submit} />
        <Button icon={ScanQrCode} label={t.scan} onPress={() => setScanning(true)} />
        {keyRefused && <DisconnectButton />}
        <Text size="caption" color="faded" align="center">
          {t.privacy}
        </Text>
      </Slip>
      {scanning && (
        <ScanDialog title={t.scan} onCode={takeCode} onClose={() => setScanning(false)} />
      )}
    </Screen>
  );
}

function TestFailure({ error }: { error: unknown }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  // A browser does not say whether the network or the certificate failed, so this names both.
  if (error instanceof NoAnswer && error.reason === 'unreachable') {
    return <Notice tone="bad" title={words.unreachable} text={t.unreachable} />;
  }
  return <ErrorNotice error={error} />;
}
