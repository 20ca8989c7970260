/**
 * In a browser the native stack does only this, but brings a header, animations and a color library
 * that the app never uses: a tenth of the script that the first screen waits for.
 */
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { useDeferredValue, type CSSProperties } from 'react';

const IN_FRONT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};

/** Unlike `display: none`, this keeps a screen's styles and layout, so Back has only to paint it. */
const BEHIND: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...IN_FRONT, contentVisibility: 'hidden' }
  : { display: 'none' };

function StackNavigator(props: NativeStackNavigatorProps) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props as never);

  const screens = state.routes.map(({ key }) => ({ key, element: descriptors[key]?.render() }));
  const frontKey = screens[state.index]?.key;
  // Taking a screen apart costs as much as the rest of Back, so it waits behind for a frame.
  const leaving = useDeferredValue(screens).filter(({ key }) => !(key in descriptors));

  return render(
    [...screens, ...leaving].map(({ key, element }) => (
      <div key={key} data-behind={key !== frontKey} style={key === frontKey ? IN_FRONT : BEHIND}>
        {element}
      </div>
    )),
  );
}

export const createStack = createNavigatorFactory(StackNavigator);
