import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { RouteName, Routes } from '../services/navigation';
import { Providers } from '../shell/Providers';
import { ScreenStack, type Screens } from '../shell/ScreenStack';
import { signInAs } from './session';

interface Options<Name extends RouteName> {
  params?: Routes[Name];
  signedIn?: boolean;
  /** Further real screens. Any other shows `Screen: <name>`. */
  others?: Screens;
}

const Named = ({ route }: { route: { name: string } }) => <Text>Screen: {route.name}</Text>;
const NamedSignIn = () => <Text>Screen: SignIn</Text>;

/** One screen in the real navigator, header and lock, without loading every other feature. */
export async function renderScreen<Name extends RouteName>(
  name: Name,
  component: Screens[Name],
  { params, signedIn = false, others }: Options<Name> = {},
) {
  if (signedIn) await signInAs();
  const screens = { ...others, [name]: component };
  render(
    <Providers>
      <NavigationContainer initialState={{ routes: [{ name, params }] }}>
        <ScreenStack screens={screens} Otherwise={Named} SignIn={NamedSignIn} />
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => {});
}

/** Launches the whole app. */
export async function renderApp() {
  const { App } = jest.requireActual('../shell/App');
  render(<App />);
  await act(async () => {});
}
