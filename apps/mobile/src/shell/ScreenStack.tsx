import { useEffect, type ComponentType } from 'react';
import { catchLostFocus } from '../platform/screen-focus';
import { createStack } from '../platform/stack';
import { routeNames, type RouteName, type Routes, type ScreenProps } from '../services/navigation';
import { useReducedMotion } from '../ui';
import { ScreenFrame } from './ScreenFrame';

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

export type AnyScreen = ComponentType<ScreenProps<RouteName>>;

interface Props {
  screens: Screens;
  /** Draws every route that `screens` lacks. */
  Otherwise: AnyScreen;
  /** Stands in for a screen whose account is not signed in. */
  SignIn: ComponentType;
}

const Stack = createStack<Routes>();

export function ScreenStack({ screens, Otherwise, SignIn }: Props) {
  const animation = useReducedMotion() ? 'none' : 'default';
  useEffect(() => catchLostFocus(), []);

  return (
    <Stack.Navigator
      // The frame draws the header, because the lock changes it.
      screenOptions={{ header: () => null, animation }}
      screenLayout={({ route, options, children }) => (
        <ScreenFrame route={route} options={options} SignIn={SignIn}>
          {children}
        </ScreenFrame>
      )}
    >
      {routeNames.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{ headerShown: name !== 'FullScreenCard' }}
          component={(screens[name] ?? Otherwise) as AnyScreen}
        />
      ))}
    </Stack.Navigator>
  );
}
