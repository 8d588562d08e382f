import type { Feature } from '@/shared/routes';
import { AccountSync } from './containers/AccountSync';
import { OnboardingScreen } from './containers/onboarding/OnboardingScreen';
import { WelcomeScreen } from './containers/welcome/WelcomeScreen';

export const authFeature: Feature = {
  screens: { Welcome: WelcomeScreen, Onboarding: OnboardingScreen },
  Background: AccountSync,
};
