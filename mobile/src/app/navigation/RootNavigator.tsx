import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSchool } from '../../hooks/useSchool';
import { waitForSignIn } from '../../store/interrupted';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { useColors } from '../../styles/useStyles';
import { useT } from '../../translation/useT';
import { WelcomeScreen } from '../auth/WelcomeScreen/WelcomeScreen';
import { RoleTabs } from '../tabs/RoleTabs';
import { AreaSlot } from './AreaSlot';
import { StackHeader } from './Header';
import type { RootParams } from './params';
import { MissingScreen, RoleGate } from './RoleGate';
import { guestLinking, memberLinking, screenSpecs } from './routes';

const Stack = createNativeStackNavigator<RootParams>();

const header = ({
  options: { headerTitle, title, headerRight },
  navigation,
  back,
}: NativeStackHeaderProps): ReactElement => (
  <StackHeader
    title={typeof headerTitle === 'string' ? headerTitle : title}
    onBack={back && navigation.goBack}
    action={headerRight}
  />
);

/** Starts a render later, so that the first screen's own reads go ahead of it. */
function BackgroundWork(): ReactNode {
  return useDeferredValue(true, false) && <AreaSlot name="whileSignedIn" />;
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const base = usePreferences(state =>
    state.theme === 'dark' ? DarkTheme : DefaultTheme,
  );
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: colors.accent,
        background: colors.page,
        card: colors.bar,
        text: colors.text,
        border: colors.border,
      },
    }),
    [base, colors],
  );
}

export function RootNavigator(): ReactElement {
  const t = useT();
  const { name: schoolName } = useSchool();
  const theme = useNavigationTheme();
  const signedIn = useSession(state => state.status === 'signedIn');
  const navigator = useNavigationContainerRef<RootParams>();

  useEffect(
    () =>
      useSession.subscribe(({ expired, user }, before) => {
        const place =
          expired &&
          !before.expired &&
          navigator.isReady() &&
          navigator.getRootState();
        if (place) {
          waitForSignIn(place, user?.id);
        }
      }),
    [navigator],
  );

  return (
    <NavigationContainer
      theme={theme}
      ref={navigator}
      linking={signedIn ? memberLinking : guestLinking}
      documentTitle={{
        formatter: options =>
          [options?.title, schoolName].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenOptions={{ header }}>
        {signedIn ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={RoleTabs}
              options={{ headerShown: false }}
            />
            <Stack.Screen
              name="Missing"
              component={MissingScreen}
              options={{ title: schoolName }}
            />
          </>
        ) : (
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ headerShown: false }}
          />
        )}
        {screenSpecs
          .filter(({ roles }) => (roles === 'guest') !== signedIn)
          .map(({ name, screen, title, roles }) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={screen}
              options={() => ({ title: t(title) })}
              layout={
                roles === 'guest'
                  ? undefined
                  : ({ children }) => (
                      <RoleGate roles={roles}>{children}</RoleGate>
                    )
              }
            />
          ))}
      </Stack.Navigator>
      {signedIn && <BackgroundWork />}
    </NavigationContainer>
  );
}
