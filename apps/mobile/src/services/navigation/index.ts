import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RouteName, Routes } from './routes';

export { routeNames, routes, type Access, type RouteName, type Routes } from './routes';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

export type AppNavigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = () => useNavigation<AppNavigation>();
