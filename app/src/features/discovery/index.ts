import type { Feature } from '@/shared/routes';
import { DiscoveryScreen } from './containers/discovery/DiscoveryScreen';

export { DisciplineChips } from './components/DisciplineChips';

export const discoveryFeature: Feature = { screens: { Discovery: DiscoveryScreen } };
