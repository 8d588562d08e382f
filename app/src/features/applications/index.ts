import { lazyScreens, type Feature } from '@/shared/routes';
import { ApplyHost } from './containers/apply/ApplyHost';

export { AppliedList } from './containers/applied/AppliedList';
export { ApplyAction, SentApplicationRow } from './containers/apply/ApplyAction';
export { FinishHiringSheet } from './containers/decide/FinishHiringSheet';
export { InviteToApplySheet } from './containers/invite/InviteToApplySheet';

export const applicationsFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Applicants', 'Application']),
  Background: ApplyHost,
};
