import type { BodyInput, ProfileSection } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, FormScreen, useDiscardGuard } from '@/shared/components';
import { goBack } from '@/shared/routes';
import { useApiMutation, useClientId } from '@/shared/services';
import { SECTION_ENDPOINTS, showSaved } from '../../../services/sectionEdits';
import { SECTIONS } from '../../../services/wording';

type ItemBody = BodyInput<(typeof SECTION_ENDPOINTS)[ProfileSection]['add']>;

interface ItemFormProps<Values extends FieldValues, Body> {
  section: ProfileSection;
  /** Left out, the item is new. */
  id: string | undefined;
  form: UseFormReturn<Values, unknown, Body>;
  /** Files that are part of the item but not of the form. */
  files?: { hasChanged: boolean; isReady: boolean; fields: Partial<Body> };
  children: ReactNode;
}

/** The screen around any item's fields: it adds or replaces, and asks before unsaved words are lost. */
export function ItemForm<Values extends FieldValues, Body extends ItemBody>(
  props: ItemFormProps<Values, Body>,
): ReactElement {
  const { section, id, form, files, children } = props;
  const [clientId] = useClientId();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty || Boolean(files?.hasChanged));

  function finish(saved: { id: string }): void {
    showSaved(section, saved);
    allowLeaving();
    goBack();
  }
  const edit = useApiMutation(SECTION_ENDPOINTS[section].edit, { form, onSuccess: finish });
  const add = useApiMutation(SECTION_ENDPOINTS[section].add, {
    form,
    onSuccess: finish,
    onAlreadyCreated: (existingId, { body }) => edit.mutate({ params: { id: existingId }, body }),
  });
  const save = form.handleSubmit((values) => {
    const body = { ...values, ...files?.fields };
    if (id) edit.mutate({ params: { id }, body });
    else add.mutate({ body: { ...body, clientId } });
  });

  return (
    <FormScreen
      title={`${id ? 'Edit' : 'Add'} ${SECTIONS[section].noun}`}
      footer={
        <Button
          grow
          label="Save"
          disabled={files?.isReady === false}
          loading={add.isPending || edit.isPending}
          onPress={save}
        />
      }
    >
      {children}
    </FormScreen>
  );
}
