export { BlockedScreen as Blocked } from './containers/blocked/BlockedScreen';
export { ReportedScreen as Reported } from './containers/reported/ReportedScreen';
