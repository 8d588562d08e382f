import type { ProfileSection } from '@creative-network/contract';
import { openScreen } from '@/shared/routes';

export const NEW_ITEM = 'new';

export function editSection(section: ProfileSection | 'header'): void {
  openScreen('EditProfile', { section });
}

export function editDetails(field: string | undefined): void {
  openScreen('EditProfile', { section: 'header', item: field });
}

export function editItem(section: ProfileSection, item: string): void {
  openScreen('EditProfile', { section, item });
}

/** Skills are typed straight into their list. */
export function addTo(section: ProfileSection): void {
  if (section === 'skills') editSection(section);
  else editItem(section, NEW_ITEM);
}
