import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../device';
import { withTemporaryFile } from './disk';

const FIT_WIDTH = 0;

export function PdfView({ file, label, onError }: PdfViewProps): ReactElement {
  const [uri, setUri] = useState<string | null>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const showing = new AbortController();
    const ended = new Promise((resolve) => showing.signal.addEventListener('abort', resolve));
    withTemporaryFile(file, (url) => {
      if (!showing.signal.aborted) setUri(url);
      return ended;
    }).catch(() => fail());
    return () => showing.abort();
  }, [file]);

  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      {uri !== null && (
        <Pdf
          source={{ uri }}
          trustAllCerts={false}
          fitPolicy={FIT_WIDTH}
          onError={onError}
          style={styles.pages}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
