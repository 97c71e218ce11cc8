import type { Product, ProductDetails } from '@einvoice/core/api/product';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmButton } from '../../components/ConfirmButton';
import { FormScreen } from '../../components/form/FormScreen';
import { useServerErrors } from '../../components/form/errors';
import { useTexts, useWords } from '../../i18n';
import { useDeleteProduct, useSaveProduct } from '../../queries/product-edits';
import { Button, ConfirmDialog, ErrorNotice, Row, Text, toast } from '../../ui';
import { ProductFields } from './ProductFields';
import { formTexts } from './form-texts';
import { texts } from './texts';
import { valuesOf, namesakeOf, resolver, type ProductValues } from './values';

interface ProductFormProps {
  menu: Product[];
  /** Left out for a new one. */
  product?: Product;
  start: ProductValues;
}

export function ProductForm({ menu, product, start }: ProductFormProps): ReactNode {
  const t = { ...useTexts(texts), ...useTexts(formTexts) };
  const words = useWords();
  const form = useForm({ defaultValues: start, resolver });
  const others = menu.filter(({ id }) => id !== product?.id);
  const [addsAnother, setAddsAnother] = useState(false);
  const [finished, setFinished] = useState(false);
  const [doubt, setDoubt] = useState<{ details: ProductDetails; namesake: string } | null>(null);
  const deleteProduct = useDeleteProduct();

  const save = useSaveProduct(product, ({ name, group, unit, taxType }) => {
    // An unusual tax type may have been carried over unseen, from below the keyboard.
    const described = taxType === 'taxable' ? name : `${name} · ${words.taxType[taxType]}`;
    toast(product ? t.saved(described) : t.added(described));
    if (!addsAnother) return setFinished(true);
    form.setFocus('name');
    // Products are mostly entered a group at a time.
    form.reset(valuesOf({ group, unit, taxType }), { keepFieldsRef: true });
  });
  const failure = useServerErrors(form.setError, save.error);

  async function submit(another: boolean): Promise<void> {
    if (save.busy) return;
    setAddsAnother(another);
    await form.handleSubmit((details) => {
      const namesake = details.name !== product?.name && namesakeOf(details.name, others);
      if (namesake) setDoubt({ details, namesake });
      else save.run(details);
    })();
  }

  async function remove({ id, name }: Product): Promise<void> {
    await deleteProduct(id);
    toast(t.deleted(name));
    setFinished(true);
  }

  const deleteButton = product && (
    <ConfirmButton
      kind="plain"
      destructive
      label={t.delete}
      question={{ title: t.deleteTitle(product.name), text: t.deleteText, destructive: true }}
      onConfirm={() => remove(product)}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={failure} />
      <Row wrap align="stretch">
        <Button
          grow
          kind={product ? 'main' : 'outline'}
          label={t.save}
          busy={save.busy && !addsAnother}
          onPress={() => submit(false)}
        />
        {!product && (
          <Button
            grow
            kind="main"
            label={t.addNext}
            busy={save.busy && addsAnother}
            onPress={() => submit(true)}
          />
        )}
      </Row>
    </>
  );

  return (
    <FormScreen
      role="admin"
      title={product ? t.edit : t.add}
      unsaved={form.formState.isDirty}
      finished={finished}
      actions={deleteButton}
      footer={footer}
    >
      <ProductFields
        form={form}
        others={others}
        autoFocus={!product}
        onSubmit={() => submit(!product)}
      />
      {doubt && (
        <ConfirmDialog
          title={t.sameName}
          confirmLabel={t.saveAnyway}
          onConfirm={() => {
            setDoubt(null);
            save.run(doubt.details);
          }}
          onClose={() => setDoubt(null)}
        >
          <Text>{t.namesake(doubt.namesake)}</Text>
        </ConfirmDialog>
      )}
    </FormScreen>
  );
}
