import type { Invoice } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PdfPreview } from '../../components/PdfPreview';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { useProofPreview } from '../../queries/prints';
import { useIsDemo } from '../../state';
import { Loaded, Notice, optionsOf, Segmented, Stack, useColors, useLayout } from '../../ui';
import { DOCUMENTS, nextCopy, type ProofDocument } from './documents';
import { ProofActions } from './ProofActions';
import { texts } from './texts';

export function ProofScreen({ route }: ScreenProps<'Proof'>): ReactNode {
  const t = useTexts(texts);
  const { id, detail } = route.params;
  const query = useInvoice(id);
  return (
    <Screen title={t.title} subtitle={query.data?.number} scroll={false}>
      <Loaded query={query}>
        {(invoice) => (
          <Proof
            key={id}
            invoice={invoice}
            first={detail && invoice.type === 'B2C' ? 'detail' : 'proof'}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Proof({ invoice, first }: { invoice: Invoice; first: ProofDocument }): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const phone = useLayout() === 'phone';
  const canPrint = useCan('cashier');
  const { serverTime } = useHealth();
  const copy = useIsDemo() ? 'sample' : nextCopy(invoice, serverTime);
  const [document, setDocument] = useState(first);
  const pdf = useProofPreview(invoice.id, `${document}.pdf`);

  return (
    <View style={{ flex: 1, flexDirection: phone ? 'column' : 'row' }}>
      <PdfPreview query={pdf} label={t.documents[document]} wide={document === 'a4'} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[
          phone ? styles.below : styles.beside,
          { backgroundColor: colors.paper, borderColor: colors.rule },
        ]}
      >
        <Stack gap={phone ? 'sm' : 'md'} padding={phone ? 'md' : 'lg'}>
          <Segmented
            hideLabel
            label={t.document}
            options={optionsOf(DOCUMENTS[invoice.type], t.documents)}
            value={document}
            onChange={setDocument}
            hint={document === 'detail' ? undefined : t.nextCopy[copy]}
          />
          {canPrint ? (
            <ProofActions invoice={invoice} document={document} />
          ) : (
            <Notice text={t.readOnly} />
          )}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  below: { flexGrow: 0, maxHeight: '75%', borderTopWidth: 1 },
  beside: { flexGrow: 0, width: 340, borderLeftWidth: 1 },
});
