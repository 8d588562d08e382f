import { confirm } from '@/shared/components';

export function confirmDeletion(title: string, confirmLabel = 'Delete'): Promise<boolean> {
  return confirm({ title, message: "This can't be undone.", confirmLabel, destructive: true });
}
