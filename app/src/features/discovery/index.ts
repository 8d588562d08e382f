import type { Feature } from '@/shared/routes';
import { DiscoveryScreen } from './containers/discovery/DiscoveryScreen';
import { prefetchDiscovery } from './containers/discovery/useDiscovery';

export { DisciplineChips } from './components/DisciplineChips';

// In the first load, so that its pictures do not wait for one more request.
export const discoveryFeature: Feature = {
  screens: { Discovery: DiscoveryScreen },
  prefetch: { Discovery: prefetchDiscovery },
};
