import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useInsurer } from '../services/deployment';
import type { Routes } from '../services/navigation';
import { useSession } from '../services/session';
import { ConfirmProvider, useTheme } from '../ui';
import { AfterFirstScreen } from './AfterFirstScreen';
import { linking } from './linking';
import { DeferredScreen, DeferredSignIn, firstScreens } from './screens';
import { ScreenStack } from './ScreenStack';
import { useTitleOf } from './use-title';

export function Navigator() {
  const titleOf = useTitleOf();
  const insurer = useInsurer();
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const base = dark ? DarkTheme : DefaultTheme;

  // The screens of an account that has left the device still have its records in their addresses.
  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        if (!before.account || now.account?.id === before.account.id) return;
        const name = now.account ? 'Dashboard' : 'Home';
        if (navigation.isReady()) navigation.resetRoot({ routes: [{ name }] });
      }),
    [navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{
        formatter(options, route) {
          const title = (options?.title as string | undefined) ?? (route && titleOf(route));
          return title && title !== insurer.name ? `${title} · ${insurer.name}` : insurer.name;
        },
      }}
    >
      <ScreenStack screens={firstScreens} Otherwise={DeferredScreen} SignIn={DeferredSignIn} />
      <ConfirmProvider>
        <AfterFirstScreen />
      </ConfirmProvider>
    </NavigationContainer>
  );
}
