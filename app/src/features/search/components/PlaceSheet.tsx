import { LIMITS, searchPlace } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '@/shared/components';

interface PlaceSheetProps {
  onChoose: (place: string) => void;
  onClose: () => void;
}

export function PlaceSheet({ onChoose, onClose }: PlaceSheetProps): ReactElement {
  const [typed, setTyped] = useState('');
  const place = searchPlace.safeParse(typed);

  function choose(): void {
    if (!place.success) return;
    onChoose(place.data);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Where are they based?"
      onClose={onClose}
      footer={<Button grow label="Show results" disabled={!place.success} onPress={choose} />}
    >
      <TextField
        autoFocus
        label="City or country"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={choose}
        enterKeyHint="search"
        max={LIMITS.location}
        error={place.error?.issues[0]?.message}
      />
    </Sheet>
  );
}
