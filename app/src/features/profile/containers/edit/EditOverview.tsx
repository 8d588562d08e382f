import { PROFILE_SECTIONS, type Profile, type ProfileSections } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Avatar, FormScreen, Row, Section } from '@/shared/components';
import { summariesOf } from '../../services/summaries';
import { SECTIONS } from '../../services/wording';
import { editSection } from './destinations';

export function EditOverview({
  profile,
  sections,
}: {
  profile: Profile;
  sections: ProfileSections;
}): ReactElement {
  return (
    <FormScreen title="Edit profile">
      <Row
        label="Details"
        title="Details"
        subtitle="Name, pictures, bio, links and availability"
        leading={<Avatar profile={profile} size="rail" ring />}
        chevron
        onPress={() => editSection('header')}
      />
      <Section title="Sections">
        {PROFILE_SECTIONS.map((section) => {
          const { label, icon, invitation } = SECTIONS[section];
          const titles = summariesOf(section, sections).map(({ title }) => title);
          return (
            <Row
              key={section}
              label={label}
              icon={icon}
              title={titles.length > 0 ? `${label} · ${titles.length}` : label}
              subtitle={titles.slice(0, 5).join(', ') || invitation}
              chevron
              onPress={() => editSection(section)}
            />
          );
        })}
      </Section>
    </FormScreen>
  );
}
