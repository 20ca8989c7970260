import { useEffect } from 'react';
import { HomeScreen } from '../features/home';
import { FullScreenCardScreen, SavedCardsScreen } from '../features/saved-cards';
import { useUpdateNeeded } from '../services/deployment';
import type { RouteName, ScreenProps } from '../services/navigation';
import { Arriving, BlankScreen } from '../ui';
import { NotFoundScreen, NotLoaded, StillLoading, UpdateNeeded } from './Fallbacks';
import type { AnyScreen, Screens } from './ScreenStack';
import { loadDeferred, useDeferred } from './use-deferred';

function Home(props: ScreenProps<'Home'>) {
  const parts = useDeferred((loading) => loading.parts);
  return <HomeScreen {...props} claims={parts && <parts.GuestClaims />} />;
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

function LoadDeferred() {
  useEffect(() => void loadDeferred(), []);
  return null;
}

function WaitingForDeferred() {
  const failed = useDeferred((loading) => loading.failed);
  return (
    <>
      {failed ? <NotLoaded retry={loadDeferred} /> : <StillLoading />}
      {/* Running the script cannot be interrupted, so the way to a saved card is drawn first. */}
      <Arriving>
        <LoadDeferred />
      </Arriving>
    </>
  );
}

export function DeferredScreen(props: ScreenProps<RouteName>) {
  const { name } = props.route;
  const screens = useDeferred((loading) => loading.parts?.screens);
  const outdated = useUpdateNeeded() && !BUNDLED.includes(name);

  if (outdated) return <UpdateNeeded />;
  if (!screens) return <WaitingForDeferred />;
  const Found = (screens[name] ?? NotFoundScreen) as AnyScreen;
  return (
    <Arriving meanwhile={<BlankScreen />}>
      <Found {...props} />
    </Arriving>
  );
}

export function DeferredSignIn() {
  const { parts } = useDeferred();
  if (useUpdateNeeded()) return <UpdateNeeded />;
  return parts ? <parts.SignInPanel /> : <WaitingForDeferred />;
}
