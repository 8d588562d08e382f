export { OnboardingScreen as Onboarding } from './containers/onboarding/OnboardingScreen';
export { WelcomeScreen as Welcome } from './containers/welcome/WelcomeScreen';
