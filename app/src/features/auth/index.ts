import type { Feature } from '@/shared/routes';
import { AccountSync } from './containers/AccountSync';
import { OnboardingScreen } from './containers/onboarding/OnboardingScreen';
import { WelcomeScreen } from './containers/welcome/WelcomeScreen';

// In the first load, because Welcome must read the provider's answer before the navigator rewrites the address.
export const authFeature: Feature = {
  screens: { Welcome: WelcomeScreen, Onboarding: OnboardingScreen },
  Background: AccountSync,
};
