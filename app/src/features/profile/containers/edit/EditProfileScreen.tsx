import { PROFILE_SECTIONS, type ProfileSection, type ProfileSections } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { EmptyState, QueryView, Screen } from '@/shared/components';
import { goBack, type ScreenProps } from '@/shared/routes';
import { useActiveProfile } from '@/shared/services';
import { useProfile, useSections } from '../../services/queries';
import { NEW_ITEM } from './destinations';
import { EditOverview } from './EditOverview';
import { EducationForm, ExperienceForm, GalleryItemForm, SkillForm } from './forms/itemForms';
import { GalleryUploadForm } from './forms/GalleryUploadForm';
import { HeaderForm } from './forms/HeaderForm';
import { ProjectForm } from './forms/ProjectForm';
import { SectionEditor } from './SectionEditor';

const TITLE = 'Edit profile';

interface ItemEditorProps {
  sections: ProfileSections;
  section: ProfileSection;
  id: string;
}

function ItemEditor({ sections: latest, section, id }: ItemEditorProps): ReactElement {
  const find = <Item extends { id: string }>(items: Item[]): Item | undefined =>
    items.find((item) => item.id === id);
  // Once found, the item is held still: a refresh must not take the form away.
  const [sections, hold] = useState(latest);
  const isMissing = id !== NEW_ITEM && !find<{ id: string }>(sections[section]);
  if (isMissing && sections !== latest) hold(latest);
  if (isMissing) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="trash-outline"
          title="This was deleted"
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }

  switch (section) {
    case 'portfolio':
      return <ProjectForm item={find(sections.portfolio)} />;
    case 'experience':
      return <ExperienceForm item={find(sections.experience)} />;
    case 'education':
      return <EducationForm item={find(sections.education)} />;
    case 'skills':
      return <SkillForm item={find(sections.skills)} />;
    case 'gallery': {
      const item = find(sections.gallery);
      return item ? <GalleryItemForm item={item} /> : <GalleryUploadForm present={sections.gallery.length} />;
    }
  }
}

/** The overview, the header's form, one section's list or one item's form, as the parameters say. */
export function EditProfileScreen({ route }: ScreenProps<'EditProfile'>): ReactElement {
  const me = useActiveProfile();
  const profile = useProfile(me.id);
  const sections = useSections(me.id);
  const { section: named, item } = route.params ?? {};
  const section = PROFILE_SECTIONS.find((each) => each === named);

  if (!profile.data || !sections.data) {
    return (
      <Screen title={TITLE}>
        <QueryView<unknown> query={profile.data ? sections : profile}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (named === 'header') return <HeaderForm key={me.id} profile={profile.data} startAt={item} />;
  if (!section) return <EditOverview profile={profile.data} sections={sections.data} />;
  if (!item) return <SectionEditor key={me.id} section={section} sections={sections.data} />;
  return <ItemEditor key={me.id} section={section} sections={sections.data} id={item} />;
}
