import {
  CAPTION_LIMIT,
  educationInput,
  experienceInput,
  galleryInput,
  LIMITS,
  skillInput,
  type Education,
  type Experience,
  type GalleryItem,
  type Skill,
} from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { MediaThumbnail, tileRatio } from '@/features/media';
import { FormDate, FormText } from '@/shared/components';
import { radius } from '@/styles';
import { typedYear } from '../../../services/typedYear';
import { ItemForm } from './ItemForm';

const PREVIEW_SIDE = 260;

export function ExperienceForm({ item }: { item: Experience | undefined }): ReactElement {
  const form = useForm({
    resolver: zodResolver(experienceInput),
    defaultValues: {
      role: item?.role ?? '',
      organization: item?.organization ?? '',
      startDate: item?.startDate ?? '',
      endDate: item?.endDate ?? null,
      description: item?.description ?? '',
    },
  });
  const { control } = form;
  return (
    <ItemForm section="experience" id={item?.id} form={form}>
      <FormText
        control={control}
        name="role"
        label="Role"
        placeholder="Lighting designer"
        max={LIMITS.title}
      />
      <FormText
        control={control}
        name="organization"
        label="Organization"
        placeholder="A studio, a company or Freelance"
        max={LIMITS.title}
      />
      <FormDate control={control} name="startDate" label="Start date" />
      <FormDate
        control={control}
        name="endDate"
        label="End date"
        optional
        hint="Leave it empty if you still work there."
      />
      <FormText
        control={control}
        name="description"
        label="Description"
        optional
        lines={4}
        max={LIMITS.bio}
      />
    </ItemForm>
  );
}

const typedEducation = z.preprocess(
  (typed: Record<'institution' | 'field' | 'startYear' | 'endYear', string>) => ({
    ...typed,
    startYear: typedYear(typed.startYear),
    endYear: typedYear(typed.endYear),
  }),
  educationInput,
);

export function EducationForm({ item }: { item: Education | undefined }): ReactElement {
  const form = useForm({
    resolver: zodResolver(typedEducation),
    defaultValues: {
      institution: item?.institution ?? '',
      field: item?.field ?? '',
      startYear: item?.startYear.toString() ?? '',
      endYear: item?.endYear?.toString() ?? '',
    },
  });
  const { control } = form;
  return (
    <ItemForm section="education" id={item?.id} form={form}>
      <FormText control={control} name="institution" label="Institution" max={LIMITS.title} />
      <FormText control={control} name="field" label="Field of study" optional max={LIMITS.title} />
      <FormText control={control} name="startYear" label="Start year" inputMode="numeric" />
      <FormText control={control} name="endYear" label="End year" optional inputMode="numeric" />
    </ItemForm>
  );
}

export function SkillForm({ item }: { item: Skill | undefined }): ReactElement {
  const form = useForm({ resolver: zodResolver(skillInput), defaultValues: { name: item?.name ?? '' } });
  return (
    <ItemForm section="skills" id={item?.id} form={form}>
      <FormText control={form.control} name="name" label="Skill" max={LIMITS.skill} />
    </ItemForm>
  );
}

export function GalleryItemForm({ item }: { item: GalleryItem }): ReactElement {
  const form = useForm({
    resolver: zodResolver(galleryInput),
    defaultValues: { mediaId: item.mediaId, caption: item.caption ?? '' },
  });
  const ratio = tileRatio(item.media);
  const width = Math.min(PREVIEW_SIDE, PREVIEW_SIDE * ratio);
  return (
    <ItemForm section="gallery" id={item.id} form={form}>
      <View style={styles.preview}>
        <MediaThumbnail media={item.media} width={width} height={width / ratio} />
      </View>
      <FormText
        control={form.control}
        name="caption"
        label="Caption"
        optional
        hint="Screen readers describe the piece with it."
        lines={2}
        max={CAPTION_LIMIT}
      />
    </ItemForm>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card },
});
