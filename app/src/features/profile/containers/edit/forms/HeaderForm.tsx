import {
  api,
  AVAILABILITY_LABELS,
  ART_TYPE_LABELS,
  LIMITS,
  TOPICS,
  type Profile,
} from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { FormPicture } from '@/features/media';
import {
  choicesOf,
  DraftNotice,
  FormChips,
  FormRate,
  FormSelect,
  FormText,
  Screen,
  ScrollBody,
  Section,
  SubmitButton,
} from '@/shared/components';
import { showError, updateCached, useApiMutation } from '@/shared/services';
import { headerValuesOf, typedHeader } from '../../../services/headerForm';
import { LinkFields } from './LinkFields';
import { useKeptForm } from './useKeptForm';

const DISCIPLINES = choicesOf(ART_TYPE_LABELS);
const AVAILABILITY = choicesOf({ unsaid: 'Not shown', ...AVAILABILITY_LABELS });

interface HeaderFormProps {
  profile: Profile;
  /** The name of a field to bring into view. */
  startAt: string | undefined;
}

export function HeaderForm({ profile, startAt }: HeaderFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(typedHeader), defaultValues: headerValuesOf(profile) });
  const { control } = form;
  const [uploading, setUploading] = useState({ avatar: false, cover: false });
  const isUploading = uploading.avatar || uploading.cover;
  const { draft, leaveSaved } = useKeptForm('header', form, isUploading);
  const isStudio = profile.kind === 'business';

  const update = useApiMutation(api.updateProfile, {
    form,
    // A name and a face appear in nearly every list.
    refresh: TOPICS.filter((topic) => topic !== 'discovery'),
    successMessage: 'Profile saved',
    onSuccess(saved) {
      updateCached(api.getProfile, (seen) => (seen.id === saved.id ? saved : seen));
      leaveSaved();
    },
  });
  const save = form.handleSubmit(
    (body) => update.mutate({ params: { id: profile.id }, body }),
    () => showError('Check the fields marked in red'),
  );

  const scroller = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  function showAvailability({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (startAt !== 'availability' || hasScrolled.current) return;
    hasScrolled.current = true;
    scroller.current?.scrollTo({ y: layout.y, animated: false });
  }

  function pictureField(shape: 'avatar' | 'cover', label: string): ReactElement {
    return (
      <FormPicture
        {...{ form, label, shape }}
        name={`${shape}MediaId`}
        savedUrl={profile[`${shape}Url`]}
        onBusyChange={(isBusy) => setUploading((busy) => ({ ...busy, [shape]: isBusy }))}
      />
    );
  }

  return (
    <Screen
      title="Details"
      footer={
        <SubmitButton
          label="Save"
          obstacle={isUploading ? 'Uploading…' : undefined}
          loading={update.isPending}
          onPress={save}
        />
      }
    >
      <ScrollBody ref={scroller}>
        <DraftNotice draft={draft} />
        {pictureField('cover', 'Cover')}
        {pictureField('avatar', isStudio ? 'Logo' : 'Photo')}
        <FormText control={control} name="displayName" label="Name" max={LIMITS.name} />
        <FormText
          control={control}
          name="handle"
          label="Handle"
          prefix="@"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormText
          control={control}
          name="headline"
          label="Headline"
          autoFocus={startAt === 'headline'}
          optional
          placeholder="What you make, in a line"
          max={LIMITS.headline}
        />
        <FormText control={control} name="location" label="Location" optional max={LIMITS.location} />
        <FormChips control={control} name="disciplines" label="Disciplines" choices={DISCIPLINES} />
        <FormText
          control={control}
          name="bio"
          label="Bio"
          autoFocus={startAt === 'bio'}
          optional
          lines={4}
          max={LIMITS.bio}
        />
        <View onLayout={showAvailability}>
          <Section title="Work" hint="People who hire can search for those who are available.">
            <FormSelect control={control} name="availability" label="Availability" choices={AVAILABILITY} />
            <FormRate
              control={control}
              name="rate"
              label="Rate"
              hint="Anyone who opens your profile can see it."
            />
          </Section>
        </View>
        <LinkFields control={control} />
      </ScrollBody>
    </Screen>
  );
}
