import { lazyScreens, type Feature } from '@/shared/routes';

export { DisciplineChips } from './components/DisciplineChips';

export const discoveryFeature: Feature = { screens: lazyScreens(() => import('./screens'), ['Discovery']) };
