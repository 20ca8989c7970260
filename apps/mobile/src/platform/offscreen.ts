import type { ViewStyle } from 'react-native';

/** A phone keeps the views of a screen that is behind another, and has nothing to draw again. */
export const drawnWhenNear: ViewStyle = {};
