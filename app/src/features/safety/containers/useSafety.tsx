import { useState, type ReactNode } from 'react';
import type { MenuAction } from '@/shared/components';
import { useIsOwnProfile } from '@/shared/services';
import { blockAfterAsking, dismissPost, type SafetyTarget } from '../services/hiding';
import { ReportSheet } from './ReportSheet';

interface Safety {
  /** For the thing's menu. Empty for your own. */
  actions: MenuAction[];
  /** Render it beside the menu's button. */
  sheet: ReactNode;
}

/** "Not interested", Report and Block for one post, job or profile. `onHidden` runs once it is out of sight. */
export function useSafety(target: SafetyTarget, onHidden?: () => void): Safety {
  // The target is kept, because a list may reuse this card for another while the sheet is open.
  const [reporting, setReporting] = useState<SafetyTarget | null>(null);
  const { kind, id, owner } = target;
  if (useIsOwnProfile(owner.id)) return { actions: [], sheet: null };

  const dismiss: MenuAction = {
    label: 'Not interested',
    icon: 'eye-off-outline',
    onPress: () => dismissPost(id, onHidden),
  };
  return {
    actions: [
      ...(kind === 'post' ? [dismiss] : []),
      { label: `Report ${kind}`, icon: 'flag-outline', onPress: () => setReporting(target) },
      {
        label: `Block @${owner.handle}`,
        icon: 'ban-outline',
        destructive: true,
        onPress: () => blockAfterAsking(owner, onHidden),
      },
    ],
    sheet: reporting && (
      <ReportSheet target={reporting} onClose={() => setReporting(null)} onHidden={onHidden} />
    ),
  };
}
