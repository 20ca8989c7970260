import { useEffect } from 'react';
import { HomeScreen } from '../features/home';
import { FullScreenCardScreen, SavedCardsScreen } from '../features/saved-cards';
import { useUpdateNeeded } from '../services/deployment';
import type { RouteName, ScreenProps } from '../services/navigation';
import { NotFoundScreen, NotLoaded, StillLoading, UpdateNeeded } from './Fallbacks';
import type { AnyScreen, Screens } from './ScreenStack';
import { loadDeferred, useDeferred } from './use-deferred';

/** The only screens in the entry script. All others are listed in `deferred.ts`. */
export const firstScreens: Screens = {
  Home: HomeScreen,
  SavedCards: SavedCardsScreen,
  FullScreenCard: FullScreenCardScreen,
  NotFound: NotFoundScreen,
};

function WaitingForDeferred() {
  const failed = useDeferred((loading) => loading.failed);
  useEffect(() => void loadDeferred(), []);
  return failed ? <NotLoaded retry={loadDeferred} /> : <StillLoading />;
}

export function DeferredScreen(props: ScreenProps<RouteName>) {
  const { name } = props.route;
  const screens = useDeferred((loading) => loading.parts?.screens);
  // The accident checklist needs nothing from the API, so it works in any version.
  const outdated = useUpdateNeeded() && name !== 'AccidentHelp';

  if (outdated) return <UpdateNeeded />;
  if (!screens) return <WaitingForDeferred />;
  const Found = (screens[name] ?? NotFoundScreen) as AnyScreen;
  return <Found {...props} />;
}

export function DeferredSignIn() {
  const { parts } = useDeferred();
  if (useUpdateNeeded()) return <UpdateNeeded />;
  return parts ? <parts.SignInPanel /> : <WaitingForDeferred />;
}
