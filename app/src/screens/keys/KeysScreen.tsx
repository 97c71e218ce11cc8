import type { ApiKey, NewKey } from '@einvoice/core/api/key';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { useKeys } from '../../queries/keys';
import { useSeveralSellers } from '../../state';
import { Button, Card, ListRow, Loaded } from '../../ui';
import { CreateKeyDialog } from './CreateKeyDialog';
import { KeyRow } from './KeyRow';
import { NewKeyDialog } from './NewKeyDialog';
import { RevokeDialog } from './RevokeDialog';
import { RotateDialog } from './RotateDialog';
import { texts } from './texts';

type Open =
  | { dialog: 'create' }
  | { dialog: 'rotate' | 'revoke'; apiKey: ApiKey }
  | { dialog: 'show'; newKey: NewKey };

export function KeysScreen(): ReactNode {
  const t = useTexts(texts);
  const isAdmin = useCan('admin');
  const several = useSeveralSellers();
  const { sellerName } = useHealth();
  const query = useKeys();
  const [open, setOpen] = useState<Open | null>(null);
  const close = (): void => setOpen(null);
  const show = (newKey: NewKey): void => setOpen({ dialog: 'show', newKey });

  const row = (apiKey: ApiKey): ReactNode => (
    <KeyRow key={apiKey.id} apiKey={apiKey} onAsk={(dialog) => setOpen({ dialog, apiKey })} />
  );

  return (
    <Screen
      title={t.title}
      width="narrow"
      onRefresh={query.refetch}
      footer={
        isAdmin && (
          <Button
            kind="main"
            icon={KeyRound}
            label={t.create}
            onPress={() => setOpen({ dialog: 'create' })}
          />
        )
      }
    >
      <Loaded query={query}>
        {(items) => {
          const revoked = items.filter(({ revokedAt }) => revokedAt);
          const live = items.filter(({ revokedAt }) => !revokedAt);
          const forAll = live.filter(({ allSellers }) => several && allSellers);
          return (
            <>
              <Card rows title={several ? t.keysOf(sellerName) : undefined}>
                <ListRow detail={t.intro} />
                {live.filter((key) => !forAll.includes(key)).map(row)}
              </Card>
              {forAll.length > 0 && (
                <Card rows title={t.keysForAll}>
                  {forAll.map(row)}
                </Card>
              )}
              {revoked.length > 0 && (
                <Card rows title={t.revokedKeys}>
                  {revoked.map(row)}
                </Card>
              )}
            </>
          );
        }}
      </Loaded>
      {open?.dialog === 'create' && <CreateKeyDialog onCreated={show} onClose={close} />}
      {open?.dialog === 'rotate' && (
        <RotateDialog apiKey={open.apiKey} onRotated={show} onClose={close} />
      )}
      {open?.dialog === 'revoke' && <RevokeDialog apiKey={open.apiKey} onClose={close} />}
      {open?.dialog === 'show' && <NewKeyDialog newKey={open.newKey} onClose={close} />}
    </Screen>
  );
}
