export { DiscoveryScreen as Discovery } from './containers/discovery/DiscoveryScreen';
