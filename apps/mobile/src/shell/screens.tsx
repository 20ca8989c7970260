import { useEffect } from 'react';
import { HomeScreen } from '../features/home';
import { FullScreenCardScreen, SavedCardsScreen, useSavedCards } from '../features/saved-cards';
import { useUpdateNeeded } from '../services/deployment';
import type { RouteName, ScreenProps } from '../services/navigation';
import { Arriving, useArrived } from '../ui';
import { NotFoundScreen, NotLoaded, StillLoading, UpdateNeeded } from './Fallbacks';
import type { AnyScreen, Screens } from './ScreenStack';
import { loadDeferred, useDeferred } from './use-deferred';

/** Its footer is the way to a saved card, which does not wait for the tiles. */
function Home(props: ScreenProps<'Home'>) {
  const parts = useDeferred((loading) => loading.parts);
  const hasSavedCard = useSavedCards().length > 0;
  return (
    <Arriving first={hasSavedCard ? 'header and footer' : 'all'}>
      <HomeScreen {...props} claims={parts && <parts.GuestClaims />} />
    </Arriving>
  );
}

/** The only screens in the entry script. All others are listed in `deferred.ts`. */
export const firstScreens: Screens = {
  Home,
  SavedCards: SavedCardsScreen,
  FullScreenCard: FullScreenCardScreen,
  NotFound: NotFoundScreen,
};

/** These need nothing from the API, so they work in any version. */
const BUNDLED: RouteName[] = ['AccidentHelp', 'ExchangeDetails', 'Guide'];

function WaitingForDeferred() {
  const failed = useDeferred((loading) => loading.failed);
  // Running the script cannot be interrupted, so the way to a saved card is drawn first.
  const arrived = useArrived();
  useEffect(() => {
    if (arrived) void loadDeferred();
  }, [arrived]);
  return failed ? <NotLoaded retry={loadDeferred} /> : <StillLoading />;
}

export function DeferredScreen(props: ScreenProps<RouteName>) {
  const { name } = props.route;
  const screens = useDeferred((loading) => loading.parts?.screens);
  const outdated = useUpdateNeeded() && !BUNDLED.includes(name);

  if (outdated) return <UpdateNeeded />;
  if (!screens) return <WaitingForDeferred />;
  const Found = (screens[name] ?? NotFoundScreen) as AnyScreen;
  return (
    <Arriving>
      <Found {...props} />
    </Arriving>
  );
}

export function DeferredSignIn() {
  const { parts } = useDeferred();
  if (useUpdateNeeded()) return <UpdateNeeded />;
  return parts ? <parts.SignInPanel /> : <WaitingForDeferred />;
}
