import type { ProfileChanges } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormText, Section } from '@/shared/components';
import type { HeaderValues } from '../../../services/headerForm';

/** One field for each link, and an empty one after them while there is room. */
export function LinkFields({
  control,
}: {
  control: Control<HeaderValues, unknown, ProfileChanges>;
}): ReactElement {
  const links = useWatch({ control, name: 'links' });
  const used = links.map(Boolean).lastIndexOf(true) + 1;
  return (
    <Section title="Links" hint="Your site, reel or shop.">
      {links.slice(0, used + 1).map((_link, index) => (
        <FormText
          key={index}
          control={control}
          name={`links.${index}`}
          label={`Link ${index + 1}`}
          hideLabel
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ))}
    </Section>
  );
}
