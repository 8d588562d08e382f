import type { Feature } from '@/shared/routes';
import { ApplicantsScreen } from './containers/applicants/ApplicantsScreen';
import { ApplicationScreen } from './containers/application/ApplicationScreen';
import { ApplyHost } from './containers/apply/ApplyHost';

export { AppliedList } from './containers/applied/AppliedList';
export { ApplyAction } from './containers/apply/ApplyAction';
export { FinishHiringSheet } from './containers/decide/FinishHiringSheet';
export { InviteToApplySheet } from './containers/invite/InviteToApplySheet';

export const applicationsFeature: Feature = {
  screens: { Applicants: ApplicantsScreen, Application: ApplicationScreen },
  Background: ApplyHost,
};
