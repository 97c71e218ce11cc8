import { readKeyLink, readServerUrl, type Credentials } from '@einvoice/core/connection';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DisconnectButton } from '../../components/DisconnectButton';
import { ScanDialog } from '../../components/ScanDialog';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/action';
import { useDevice, useKeyRefused } from '../../state';
import { testAndConnect } from '../../state/connecting';
import { useSessionStore } from '../../state/session';
import { Button, Card, Notice, Text, toast } from '../../ui';
import { CredentialFields } from './CredentialFields';
import { TestFailure } from './TestFailure';
import { texts } from './texts';

/**
 * Leaves once this window or another has connected to the same shop again. For any other shop the
 * stack itself changes.
 */
function useLeaveOnReconnecting(): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }, { session: former, contact }) => {
        if (
          session?.credentials === former?.credentials ||
          session?.id !== former?.id ||
          !navigation.isFocused()
        )
          return;
        const sameAddress = session?.credentials?.serverUrl === former?.credentials?.serverUrl;
        if (contact === 'key_refused' && sameAddress) navigation.goBack();
        else navigation.reset({ routes: [{ name: 'Invoices' }] });
      }),
    [navigation],
  );
}

export function ConnectionScreen(): ReactNode {
  const t = useTexts(texts);
  const device = useDevice();
  const saved = useSessionStore(({ session }) => session?.credentials);
  const keyRefused = useKeyRefused();
  const [scanning, setScanning] = useState(false);
  const [testedUrl, setTestedUrl] = useState('');
  const form = useForm<Credentials>({
    defaultValues: { serverUrl: saved?.serverUrl ?? device.suggestedServerUrl ?? '', apiKey: '' },
  });
  useLeaveOnReconnecting();

  const test = useAction(async (credentials: Credentials) => {
    setTestedUrl(credentials.serverUrl);
    toast(t.connected(await testAndConnect(device, credentials)));
  });

  const submit = form.handleSubmit(
    ({ serverUrl, apiKey }) =>
      test.run({ serverUrl: readServerUrl(serverUrl) as string, apiKey: apiKey.trim() }),
    test.reset,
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
      <Card>
        {keyRefused && <Notice tone="warn" text={t.keyRefused} />}
        <CredentialFields form={form} onSubmit={submit} />
        <TestFailure error={test.error} serverUrl={testedUrl} />
        <Button kind="main" label={t.test} busy={test.busy} onPress={submit} />
        <Button icon={ScanQrCode} label={t.scan} onPress={() => setScanning(true)} />
        {keyRefused && saved && (
          <>
            <Button label={t.retryKey} onPress={() => test.run(saved)} />
            <DisconnectButton />
          </>
        )}
        <Text size="caption" color="faded" align="center">
          {t.privacy}
        </Text>
      </Card>
      {scanning && (
        <ScanDialog title={t.scan} onCode={takeCode} onClose={() => setScanning(false)} />
      )}
    </Screen>
  );
}
