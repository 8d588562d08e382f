import {
  LIMITS,
  PORTFOLIO_MEDIA_LIMIT,
  portfolioInput,
  type PortfolioProject,
} from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AttachmentsField, savedUploads, useFormUploads, type SavedUpload } from '@/features/media';
import { FormText } from '@/shared/components';
import { typedYear } from '../../../services/typedYear';
import { ItemForm } from './ItemForm';

type ProjectValues = Record<'title' | 'description' | 'year', string> & { files: SavedUpload[] };

const typedProject = z.preprocess(
  (typed: ProjectValues) => ({ ...typed, year: typedYear(typed.year) }),
  portfolioInput,
);

export function ProjectForm({ item }: { item: PortfolioProject | undefined }): ReactElement {
  const form = useForm({
    resolver: zodResolver(typedProject),
    defaultValues: {
      title: item?.title ?? '',
      year: item?.year?.toString() ?? '',
      description: item?.description ?? '',
      files: savedUploads(item?.media ?? []),
    },
  });
  const uploads = useFormUploads(form, 'files', { max: PORTFOLIO_MEDIA_LIMIT });
  const { control } = form;
  const { mediaIds, alts, obstacle } = uploads;

  return (
    <ItemForm section="portfolio" id={item?.id} form={form} files={{ obstacle, fields: { mediaIds, alts } }}>
      <FormText control={control} name="title" label="Title" max={LIMITS.title} />
      <AttachmentsField
        uploads={uploads}
        label="Work"
        hint="The first file is the cover."
        describeWith="alt"
      />
      <FormText control={control} name="year" label="Year" optional inputMode="numeric" />
      <FormText
        control={control}
        name="description"
        label="Description"
        optional
        placeholder="The brief, your part in it, and how it was made"
        lines={5}
        max={LIMITS.bio}
      />
    </ItemForm>
  );
}
