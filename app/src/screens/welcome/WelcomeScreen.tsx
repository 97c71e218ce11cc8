import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAction } from '../../queries/action';
import { startDemo } from '../../state/session';
import { Button, ErrorNotice, Heading, space, Stack, Text, useColors, useLayout } from '../../ui';
import { texts } from './texts';
import { WelcomeCard } from './WelcomeCard';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const phone = useLayout() === 'phone';
  const demo = useAction(startDemo);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.ground }}
      contentContainerStyle={[styles.page, !phone && styles.sideBySide]}
    >
      <View style={styles.card}>
        <WelcomeCard />
      </View>
      <Stack gap="xl" style={styles.words}>
        <Stack gap="sm">
          <Heading level={1} size={phone ? 'title' : 'total'}>
            {t.title}
          </Heading>
          <Text color="faded">{t.promise}</Text>
        </Stack>
        <Stack>
          <Button kind="main" label={t.connect} onPress={() => navigation.navigate('Connection')} />
          <Button label={t.demo} busy={demo.busy} onPress={demo.run} />
          <ErrorNotice error={demo.error} />
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xl,
  },
  sideBySide: { flexDirection: 'row', gap: 2 * space.xxl },
  card: { width: 280, maxWidth: '100%' },
  words: { width: '100%', maxWidth: 360 },
});
