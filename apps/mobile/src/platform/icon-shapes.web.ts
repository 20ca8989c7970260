/**
 * What Lucide draws with in a browser, in place of react-native-svg (see metro.config.js). That
 * library makes the same elements, but through a class and a style resolver for every stroke.
 */
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
