import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Later } from '@/shared/components';
import { useReducedMotion } from '@/shared/device';
import {
  navigationRef,
  STACK_PATHS,
  TAB_PATHS,
  type RootParams,
  type StackParams,
  type TabParams,
} from '@/shared/routes';
import { FirstScreenWatch, type SessionStage } from '@/shared/services';
import { useTheme } from '@/styles';
import { backgrounds, screensNamed } from './features';
import { linkingFor, takeHeldLink } from './links';
import { Preloader } from './Preloader';
import { Scene } from './Scene';
import { TabBar } from './TabBar';

const Stack = createStackNavigator<RootParams>();
const Tab = createBottomTabNavigator<TabParams>();

const STACK_SCREENS: Record<SessionStage, (keyof StackParams)[]> = {
  signedOut: ['Welcome'],
  onboarding: ['Onboarding'],
  signedIn: (Object.keys(STACK_PATHS) as (keyof StackParams)[]).filter(
    (name) => name !== 'Welcome' && name !== 'Onboarding',
  ),
};

function guarded({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {screensNamed(Object.keys(TAB_PATHS) as (keyof TabParams)[]).map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** Undefined while it is being read. */
function useOpening(stage: SessionStage): { state?: InitialState } | undefined {
  const [opening, setOpening] = useState(stage === 'signedIn' ? undefined : {});
  useEffect(() => {
    // A transition lets prefetched replies in as it renders, so the first screen is drawn once, with them.
    if (stage === 'signedIn')
      void takeHeldLink().then((state) => startTransition(() => setOpening({ state })));
  }, [stage]);
  return opening;
}

/** Mount it afresh for each stage, so that no screen outlives the session that it belongs to. */
export function Navigation({ stage }: { stage: SessionStage }): ReactElement | null {
  const { dark, colors } = useTheme();
  const isStill = useReducedMotion() || Platform.OS === 'web';
  const opening = useOpening(stage);
  if (!opening) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingFor(stage)}
      initialState={opening.state}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{
        formatter: (options) => [options?.title, 'Creative Network'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenLayout={guarded}
        screenOptions={{
          // On the web this leaves a covered screen enlarged, and its list then mismeasures which rows show.
          ...(Platform.OS !== 'web' && TransitionPresets.DefaultTransition),
          headerShown: false,
          animation: isStill ? 'none' : 'default',
          // Without it a card grows to its content on the web, and its list mounts every row.
          cardStyle: { flex: 1 },
          // On the web, detaching shrinks a covered screen to nothing, and its list forgets its place.
          ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
        }}
      >
        {stage === 'signedIn' && <Stack.Screen name="Tabs" component={Tabs} />}
        {screensNamed(STACK_SCREENS[stage]).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Later>
        {stage === 'signedIn' && backgrounds.map((Background, index) => <Background key={index} />)}
      </Later>
      <FirstScreenWatch />
      <Preloader />
    </NavigationContainer>
  );
}
