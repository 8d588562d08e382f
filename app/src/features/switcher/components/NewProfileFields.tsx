import { ART_TYPE_LABELS, LIMITS } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PictureField } from '@/features/media';
import { choicesOf, FormChips, FormText } from '@/shared/components';
import type { NewProfileForm } from '../services/useNewProfileForm';

const DISCIPLINES = choicesOf(ART_TYPE_LABELS);

export function NewProfileFields({ form }: { form: NewProfileForm }): ReactElement {
  const { control } = form;
  const isBusiness = form.kind === 'business';
  return (
    <>
      <PictureField
        label={isBusiness ? 'Logo' : 'Photo'}
        optional
        shape="avatar"
        url={form.avatarUrl}
        onChange={form.setAvatar}
        onBusyChange={form.setIsUploading}
      />
      <FormText
        control={control}
        name="displayName"
        label={isBusiness ? 'Business name' : 'Name'}
        max={LIMITS.name}
        autoCapitalize="words"
        autoComplete={isBusiness ? 'off' : 'name'}
        onChangeText={form.followName}
      />
      <FormText
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        hint={`${LIMITS.handleMin} to ${LIMITS.handleMax} lowercase letters, digits or underscores`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {isBusiness && (
        <FormText
          control={control}
          name="headline"
          label="Headline"
          optional
          max={LIMITS.headline}
          placeholder="What the business does, in a line"
        />
      )}
      <FormChips control={control} name="disciplines" label="Disciplines" optional choices={DISCIPLINES} />
      <FormText
        control={control}
        name="location"
        label="Location"
        optional
        max={LIMITS.location}
        placeholder="City, country"
        autoCapitalize="words"
      />
    </>
  );
}
