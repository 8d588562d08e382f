import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { requiredText } from './text.ts';

export const ART_TYPES = [
  'visual_art',
  'design',
  'photography',
  'film',
  'music',
  'theater',
  'other',
] as const;
export type ArtType = (typeof ART_TYPES)[number];

export const ART_TYPE_LABELS: Record<ArtType, string> = {
  visual_art: 'Visual art',
  design: 'Design',
  photography: 'Photography',
  film: 'Film',
  music: 'Music',
  theater: 'Theater',
  other: 'Other',
};

function asArtType(typed: string): ArtType | undefined {
  const key = typed.toLowerCase().replace(/[\s-]+/g, '_');
  return ART_TYPES.find((artType) => artType === key);
}

/** An art type however it is spelt ("Visual Art"), or a discipline in the person's own words. */
export const discipline = requiredText('Discipline', LIMITS.discipline).overwrite(
  (typed) => asArtType(typed) ?? typed,
);

export const disciplines = z
  .array(discipline)
  .max(LIMITS.disciplines, `Choose at most ${LIMITS.disciplines} disciplines`)
  .overwrite((chosen) => [...new Set(chosen)]);

export function disciplineLabel(value: string): string {
  const artType = asArtType(value);
  return artType ? ART_TYPE_LABELS[artType] : value;
}
