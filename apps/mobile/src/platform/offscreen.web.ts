import type { ViewStyle } from 'react-native';

const SKIPPING = {
  contentVisibility: 'auto',
  containIntrinsicHeight: 'auto 72px',
  // Skipping a box also clips it, which would cut off a focus ring.
  overflowClipMargin: '8px',
};

/**
 * A row's style that skips its layout and paint while it is far from the window, so that Back to a
 * long list is quick. Such a row comes back a frame after its screen.
 */
export const drawnWhenNear = (
  CSS.supports('overflow-clip-margin', '8px') ? SKIPPING : {}
) as ViewStyle;
