import type { ArtType } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { DisciplineChips } from '@/features/discovery';
import { Chip, ChipRow } from '@/shared/components';
import { PlaceSheet } from './PlaceSheet';

export interface Filters {
  discipline?: ArtType | undefined;
  location?: string | undefined;
  available?: true | undefined;
}

interface SearchFiltersProps {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ value, onChange }: SearchFiltersProps): ReactElement {
  const [isAskingPlace, setIsAskingPlace] = useState(false);
  const change = (changed: Filters): void => onChange({ ...value, ...changed });
  return (
    <>
      <ChipRow scroll>
        <Chip
          label="Available for work"
          icon="briefcase-outline"
          selected={Boolean(value.available)}
          onPress={() => change({ available: value.available ? undefined : true })}
        />
        {value.location ? (
          <Chip
            label={value.location}
            icon="location-outline"
            onRemove={() => change({ location: undefined })}
          />
        ) : (
          <Chip label="Place" icon="location-outline" onPress={() => setIsAskingPlace(true)} />
        )}
      </ChipRow>
      <DisciplineChips value={value.discipline} onChange={(discipline) => change({ discipline })} />
      {isAskingPlace && (
        <PlaceSheet
          onChoose={(place) => change({ location: place || undefined })}
          onClose={() => setIsAskingPlace(false)}
        />
      )}
    </>
  );
}
