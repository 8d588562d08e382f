import { SECTION_LIMITS, type ProfileSection, type ProfileSections } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, Text } from '@/shared/components';
import { OrderedRows } from '../../components/OrderedRows';
import { useDeleteItem, useReorder } from '../../services/sectionEdits';
import { summariesOf } from '../../services/summaries';
import { SECTIONS } from '../../services/wording';
import { addTo, editItem } from './destinations';
import { NewSkillField } from './forms/NewSkillField';

interface SectionEditorProps {
  section: ProfileSection;
  sections: ProfileSections;
}

export function SectionEditor({ section, sections }: SectionEditorProps): ReactElement {
  const { label, icon, noun, emptyTitle, invitation } = SECTIONS[section];
  const [rows, reorder] = useReorder(section, summariesOf(section, sections));
  const deleteItem = useDeleteItem(section);
  const isFull = rows.length >= SECTION_LIMITS[section];
  const addButton = (
    <Button
      grow
      icon={isFull ? undefined : 'add'}
      label={isFull ? `Full at ${SECTION_LIMITS[section]}` : `Add ${noun}`}
      disabled={isFull}
      onPress={() => addTo(section)}
    />
  );

  return (
    <Screen title={label} footer={section !== 'skills' && addButton}>
      <OrderedRows
        header={
          <>
            {section === 'skills' && <NewSkillField />}
            {rows.length === 0 && <EmptyState icon={icon} title={emptyTitle} message={invitation} />}
          </>
        }
        footer={
          rows.length > 1 && (
            <Text variant="detail" color="secondary" align="center">
              Drag to set the order on your profile.
            </Text>
          )
        }
        rows={rows}
        icon={icon}
        onReorder={reorder}
        onOpen={({ id }) => editItem(section, id)}
        actionsOf={({ id, title }) => [
          { label: 'Edit', icon: 'create-outline', onPress: () => editItem(section, id) },
          { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: () => deleteItem(id, title) },
        ]}
      />
    </Screen>
  );
}
