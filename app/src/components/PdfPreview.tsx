import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { NamedFile } from '../device/device';
import { defineTexts, useTexts, useWords } from '../i18n';
import { useDevice } from '../state';
import { Button, Empty, Loaded, sizes, Stack, useLayout } from '../ui';

const texts = defineTexts({
  en: { notShown: 'The preview could not be shown' },
  zh: { notShown: '無法顯示預覽' },
});

const ROLL_WIDTH = { phone: 228, tablet: 342, desktop: 342 };

interface PdfPreviewProps {
  query: UseQueryResult<NamedFile>;
  label: string;
  /** For A4 rather than the roll. */
  wide?: boolean;
}

/** A PDF from the server, in the room that its siblings leave. */
export function PdfPreview({ query, label, wide }: PdfPreviewProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { PdfView } = useDevice();
  const layout = useLayout();
  const [unreadable, setUnreadable] = useState<NamedFile | null>(null);
  const maxWidth = wide ? sizes.wide : ROLL_WIDTH[layout];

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
              <PdfView file={file} label={label} onError={() => setUnreadable(file)} />
            </View>
          )
        }
      </Loaded>
    </Stack>
  );
}
