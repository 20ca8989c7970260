import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface ArrivingProps {
  /** Holds the place for that one frame. */
  meanwhile?: ReactNode;
  children: ReactNode;
}

/**
 * Lets a tap be answered at once, however much it opens: what stands around this is drawn in the
 * first frame, and the children follow in a render that gives way to frames and taps.
 */
export function Arriving({ meanwhile = <View aria-busy />, children }: ArrivingProps) {
  const [arrived, setArrived] = useState(false);
  useEffect(() => startTransition(() => setArrived(true)), []);
  return arrived ? children : meanwhile;
}
