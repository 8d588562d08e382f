export { ApplicantsScreen as Applicants } from './containers/applicants/ApplicantsScreen';
export { ApplicationScreen as Application } from './containers/application/ApplicationScreen';
