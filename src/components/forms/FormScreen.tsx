import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GenericSchema } from 'valibot';

import { useServices } from '../../contexts/StoreContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScrollScreen } from '../layout/Screen';
import { useFormExit } from './useFormExit';

export interface FormScreenProps<Input, Output> {
  header: ReactNode;
  schema: GenericSchema<Input, Output>;
  defaultValues: NoInfer<Input & DefaultValues<Input>>;
  /** Returns false when the store refuses, which keeps the form open. */
  onSave(fields: Output, isDirty: boolean): boolean;
  deletion?: { buttonTitle: string; title: string; message: string; onDelete(): boolean };
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  header,
  schema,
  defaultValues,
  onSave,
  deletion,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const requestConfirmation = useConfirmation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: valibotResolver(schema),
  });
  const { errors, isDirty } = form.formState;
  const commitAndClose = useFormExit(isDirty);

  const submitForm = form.handleSubmit(
    (fields) => commitAndClose(() => onSave(fields, isDirty)),
    () => {
      feedback.playHaptic('error');
      feedback.announceText(t('forms.hasErrors'));
    },
  );

  async function confirmDeletion(): Promise<void> {
    if (!deletion) return;
    const { title, message, onDelete } = deletion;
    if (await requestConfirmation({ title, message, confirmLabel: t('common.delete') }))
      commitAndClose(onDelete);
  }

  const footer = (
    <>
      {/* The invalid field may be scrolled out of view. */}
      {Object.keys(errors).length > 0 && (
        <AppText variant="caption" color="danger" isCentered>
          {t('forms.hasErrors')}
        </AppText>
      )}
      <Button title={t('common.save')} onPress={submitForm} />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen width="form" header={header} footer={footer}>
        {children}
        {deletion && (
          <Button variant="danger" title={deletion.buttonTitle} onPress={confirmDeletion} />
        )}
      </ScrollScreen>
    </FormProvider>
  );
}
