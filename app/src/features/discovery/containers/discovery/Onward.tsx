import { ART_TYPE_LABELS } from '@creative-network/contract';
import type { ComponentProps, ReactElement } from 'react';
import { SuggestedPeople } from '@/features/network';
import { EmptyState } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import type { DiscoveryView } from './useDiscovery';

interface OnwardProps {
  view: DiscoveryView;
  /** The list had nothing, as opposed to having run out. */
  isEmpty?: boolean;
  onShow: (view: DiscoveryView) => void;
}

function nextStep({
  view: { lane, discipline },
  isEmpty,
  onShow,
}: OnwardProps): ComponentProps<typeof EmptyState> {
  const within = discipline ? ` in ${ART_TYPE_LABELS[discipline]}` : '';
  if (lane === 'trending') {
    return {
      icon: 'trending-up',
      title: isEmpty ? `Nothing is trending${within} this week` : `That's all of this week${within}`,
      message: 'Fresh looks back a month, and starts with the people who have been seen the least.',
      action: { label: 'See fresh work', onPress: () => onShow({ lane: 'fresh', discipline }) },
    };
  }
  return {
    icon: 'sparkles-outline',
    title: isEmpty ? `No fresh work${within} yet` : "You're all caught up",
    message: 'What you post shows here for everyone you have yet to meet.',
    action: discipline
      ? { label: 'See all disciplines', onPress: () => onShow({ lane }) }
      : { label: 'Post your work', onPress: () => openScreen('Composer') },
  };
}

/** Where to go from a list that is empty or has run out. */
export function Onward(props: OnwardProps): ReactElement {
  return (
    <>
      <EmptyState {...nextStep(props)} />
      <SuggestedPeople />
    </>
  );
}
