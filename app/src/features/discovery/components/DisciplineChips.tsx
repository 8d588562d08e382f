import { ART_TYPE_LABELS, ART_TYPES, type ArtType } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/shared/components';

interface DisciplineChipsProps {
  value: ArtType | undefined;
  onChange: (value: ArtType | undefined) => void;
}

/** One discipline or all of them. Pressing the chosen one again goes back to all. */
export function DisciplineChips({ value, onChange }: DisciplineChipsProps): ReactElement {
  return (
    <ChipRow scroll>
      <Chip label="All" selected={!value} onPress={() => onChange(undefined)} />
      {ART_TYPES.map((artType) => (
        <Chip
          key={artType}
          label={ART_TYPE_LABELS[artType]}
          selected={artType === value}
          onPress={() => onChange(artType === value ? undefined : artType)}
        />
      ))}
    </ChipRow>
  );
}
