export { NetworkScreen as Network } from './containers/network/NetworkScreen';
