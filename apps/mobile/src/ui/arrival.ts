import { startTransition, useEffect, useState } from 'react';

/** False in the first render. The render in which it turns true gives way to frames and taps. */
export function useArrived(): boolean {
  const [arrived, setArrived] = useState(false);
  useEffect(() => startTransition(() => setArrived(true)), []);
  return arrived;
}
