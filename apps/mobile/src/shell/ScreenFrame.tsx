import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { focusScreenTitle } from '../platform/screen-focus';
import { queryClientOf } from '../services/cache';
import { useInsurer } from '../services/deployment';
import { routes, type RouteName } from '../services/navigation';
import { ScreenAccountContext } from '../services/session';
import { ConcealedContext, ConfirmProvider, Header } from '../ui';
import { Crashed } from './Crashed';
import { ErrorBoundary } from './ErrorBoundary';
import { useT } from './strings';
import { useScreenAccount } from './use-screen-account';
import { useTitleOf, type Titled } from './use-title';
import { useWayBack } from './use-way-back';

interface Props {
  route: Titled & { name: RouteName };
  options: NativeStackNavigationOptions;
  SignIn: ComponentType;
  children: ReactNode;
}

/**
 * What every screen stands in. Sign In covers a screen without leaving its address or unmounting
 * it, which is how people come back to where they were, with what they had typed.
 */
export function ScreenFrame({ route, options, SignIn, children }: Props) {
  const t = useT();
  const inFront = useIsFocused();
  const { access } = routes[route.name];
  const { account, covered } = useScreenAccount(access);

  useEffect(() => {
    if (inFront) focusScreenTitle();
  }, [inFront, covered]);

  return (
    <>
      {covered && inFront && (
        <Page route={route} options={{ title: t('titles.SignIn') }} accountId={null}>
          <SignIn />
        </Page>
      )}
      {(account || !covered) && (
        <View key={account?.id} style={covered ? styles.hidden : styles.shown}>
          <ConcealedContext value={covered}>
            <ScreenAccountContext value={account}>
              <Page route={route} options={options} accountId={account?.id ?? null}>
                {children}
              </Page>
            </ScreenAccountContext>
          </ConcealedContext>
        </View>
      )}
    </>
  );
}

interface PageProps extends Omit<Props, 'SignIn'> {
  accountId: string | null;
}

function Page({ route, options, accountId, children }: PageProps) {
  const titleOf = useTitleOf();
  const { phones } = useInsurer();
  const goBack = useWayBack(route.name);

  return (
    <QueryClientProvider client={queryClientOf(accountId)}>
      <ConfirmProvider>
        {options.headerShown !== false && (
          <Header title={options.title ?? titleOf(route)} onBack={goBack} phone={phones.service} />
        )}
        <ErrorBoundary Fallback={Crashed}>{children}</ErrorBoundary>
      </ConfirmProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
