import type { Feature } from '@/shared/routes';
import { NetworkScreen } from './containers/network/NetworkScreen';

export { ConnectButton } from './containers/ConnectButton';
export { SuggestedPeople } from './containers/SuggestedPeople';
export { useRemoveConnection } from './services/connections';

export const networkFeature: Feature = { screens: { Network: NetworkScreen } };
export { ConnectionPicker } from './containers/ConnectionPicker';
