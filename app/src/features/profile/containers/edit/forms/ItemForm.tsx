import type { BodyInput, ProfileSection } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { DraftNotice, FormScreen, SubmitButton } from '@/shared/components';
import { useApiMutation } from '@/shared/services';
import { SECTION_ENDPOINTS, showSaved } from '../../../services/sectionEdits';
import { SECTIONS } from '../../../services/wording';
import { useKeptForm } from './useKeptForm';

type ItemBody = BodyInput<(typeof SECTION_ENDPOINTS)[ProfileSection]['add']>;

interface ItemFormProps<Values extends FieldValues, Body> {
  section: ProfileSection;
  /** Left out, the item is new. */
  id: string | undefined;
  form: UseFormReturn<Values, unknown, Body>;
  /** The item's uploads, and the fields that they add to what is saved. */
  files?: { obstacle: string | undefined; fields: Partial<Body> };
  children: ReactNode;
}

/** The screen around any item's fields, which adds the item or replaces it. */
export function ItemForm<Values extends FieldValues, Body extends ItemBody>(
  props: ItemFormProps<Values, Body>,
): ReactElement {
  const { section, id, form, files, children } = props;
  const { draft, leaveSaved } = useKeptForm(`${section}/${id ?? 'new'}`, form);

  function finish(saved: { id: string }): void {
    showSaved(section, saved);
    leaveSaved();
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
    else add.mutate({ body: { ...body, clientId: draft.clientId } });
  });

  return (
    <FormScreen
      title={`${id ? 'Edit' : 'Add'} ${SECTIONS[section].noun}`}
      footer={
        <SubmitButton
          label="Save"
          obstacle={files?.obstacle}
          loading={add.isPending || edit.isPending}
          onPress={save}
        />
      }
    >
      <DraftNotice draft={draft} />
      {children}
    </FormScreen>
  );
}
