export { BlockedScreen as Blocked } from './containers/blocked/BlockedScreen';
