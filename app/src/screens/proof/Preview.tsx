import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { NamedFile } from '../../device/device';
import { useTexts, useWords } from '../../i18n';
import { useDevice, useServerQuery } from '../../state';
import { Button, Empty, Loaded, sizes, Stack, useLayout } from '../../ui';
import type { ProofDocument } from './documents';
import { texts } from './texts';

const ROLL_WIDTH = { phone: 228, tablet: 342, desktop: 342 };

/** The server's PDF of what the next print would be. Looking records nothing. */
export function Preview({ id, document }: { id: string; document: ProofDocument }): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { PdfView } = useDevice();
  const rollWidth = ROLL_WIDTH[useLayout()];
  const maxWidth = document === 'a4' ? sizes.wide : rollWidth;
  const [unreadable, setUnreadable] = useState<NamedFile | null>(null);
  const query = useServerQuery(
    ['proof', id, document],
    (backend) => backend.invoiceFile(id, `${document}.pdf`),
    { gcTime: 0 },
  );

  return (
    <Stack grow padding="md" align="center">
      <Loaded query={query}>
        {(file) =>
          file === unreadable ? (
            <Empty icon={FileX} title={t.notShown}>
              <Button label={words.tryAgain} onPress={query.refetch} />
            </Empty>
          ) : (
            <View style={{ flex: 1, width: '100%', maxWidth }}>
              <PdfView
                file={file}
                label={t.documents[document]}
                onError={() => setUnreadable(file)}
              />
            </View>
          )
        }
      </Loaded>
    </Stack>
  );
}
