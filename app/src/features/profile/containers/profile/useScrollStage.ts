import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { COVER_HEIGHT } from '../../components/ProfileHero';
import { TOP_BAR_HEIGHT } from '../../components/TopBar';

type Stage = 'onCover' | 'pastCover' | 'pastTabs';

interface ScrollStage {
  stage: Stage;
  /** The scroll offset at which the tabs touch the top bar. */
  tabsOffset: number;
  onHeroLayout: (event: LayoutChangeEvent) => void;
  onScroll: (offset: number) => void;
}

/** How far the page has scrolled, in steps, so that scrolling renders only when one is crossed. */
export function useScrollStage(): ScrollStage {
  const [stage, setStage] = useState<Stage>('onCover');
  const [tabsOffset, setTabsOffset] = useState(Infinity);
  return {
    stage,
    tabsOffset,
    onHeroLayout: ({ nativeEvent: { layout } }) => {
      // A browser reports no height while another screen covers this one.
      if (layout.height > 0) setTabsOffset(Math.floor(layout.height) - TOP_BAR_HEIGHT);
    },
    onScroll: (offset) => {
      if (offset >= tabsOffset) setStage('pastTabs');
      else setStage(offset > COVER_HEIGHT - TOP_BAR_HEIGHT ? 'pastCover' : 'onCover');
    },
  };
}
