import type { SellerProfile } from '@einvoice/core/api/seller';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { isRefused } from '../../backend/errors';
import { resolverOf, useServerErrors } from '../../components/form/errors';
import { ForbiddenScreen, FormScreen } from '../../components/form/FormScreen';
import { useTexts } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useAction } from '../../queries/action';
import { useManagesSellers } from '../../queries/health';
import { useSellerWrites } from '../../queries/sellers';
import { useSellers } from '../../state';
import { Button, ErrorNotice, Loading, Notice, toast } from '../../ui';
import { formTexts } from './form-texts';
import { RareFields } from './RareFields';
import { SellerFields } from './SellerFields';
import { texts } from './texts';
import { WithSeller } from './WithSeller';
import { check, valuesOf, type Checked, type SellerValues } from './values';

export function AddSellerScreen(): ReactNode {
  const t = useTexts(texts);
  const [first] = useSellers();
  if (!useManagesSellers()) return <ForbiddenScreen title={t.add} />;
  return first ? <SellerForm opening={valuesOf(first)} /> : <Loading />;
}

export const EditSellerScreen = ({ route }: ScreenProps<'EditSeller'>): ReactNode => (
  <WithSeller taxId={route.params.taxId}>
    {(seller) => (
      <SellerForm key={seller.taxId} seller={seller} opening={valuesOf(seller, seller)} />
    )}
  </WithSeller>
);

/** Without a seller, it adds one. */
function SellerForm({
  seller,
  opening,
}: {
  seller?: SellerProfile;
  opening: SellerValues;
}): ReactNode {
  const t = useTexts(texts);
  const { needsSecretKey } = useTexts(formTexts);
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const writes = useSellerWrites();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: opening,
    resolver: resolverOf((values: SellerValues) => check(values, !seller)),
  });
  const [saved, setSaved] = useState<SellerProfile | null>(null);

  const save = useAction(async ({ taxId, ...changes }: Checked) => {
    if (!seller) return writes.add({ ...changes, taxId, qrAesKey: changes.qrAesKey ?? '' });
    const changed = await writes.change(taxId, changes);
    toast(t.saved);
    return changed;
  }, setSaved);
  const added = !seller && focused && saved?.taxId;
  useEffect(() => {
    if (added) navigation.replace('Seller', { taxId: added, added: true });
  }, [navigation, added]);

  const failure = useServerErrors(setError, save.error);
  const lacksSetting = isRefused(failure, 'setting_missing');
  const footer = (
    <>
      {lacksSetting ? <Notice tone="bad" {...needsSecretKey} /> : <ErrorNotice error={failure} />}
      <Button
        kind="main"
        label={t.save}
        busy={save.busy}
        onPress={() => handleSubmit((checked) => save.run(checked))()}
      />
    </>
  );
  return (
    <FormScreen
      role="admin"
      title={seller ? t.edit : t.add}
      subtitle={seller && `${seller.name} ${seller.taxId}`}
      unsaved={formState.isDirty && !saved}
      finished={Boolean(seller && saved)}
      footer={footer}
    >
      <SellerFields control={control} isNew={!seller} focus={setFocus} />
      <RareFields control={control} hasLinkingApiKey={seller?.hasLinkingApiKey ?? false} />
    </FormScreen>
  );
}
