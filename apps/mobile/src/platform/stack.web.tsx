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
import { StyleSheet, View } from 'react-native';

function StackNavigator(props: NativeStackNavigatorProps) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props as never);

  return render(
    state.routes.map(({ key }, index) => (
      <View key={key} style={index === state.index ? styles.inFront : styles.behind}>
        {descriptors[key]?.render()}
      </View>
    )),
  );
}

export const createStack = createNavigatorFactory(StackNavigator);

const styles = StyleSheet.create({ inFront: { flex: 1 }, behind: { display: 'none' } });
