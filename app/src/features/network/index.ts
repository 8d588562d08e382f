import { lazyScreens, type Feature } from '@/shared/routes';

export { ConnectButton } from './containers/ConnectButton';
export { SuggestedPeople } from './containers/SuggestedPeople';
export { useOpenChat, useRemoveConnection } from './services/connections';

export const networkFeature: Feature = { screens: lazyScreens(() => import('./screens'), ['Network']) };
export { ConnectionPicker } from './containers/ConnectionPicker';
