import { create } from 'zustand';

interface Loading {
  parts?: typeof import('./deferred');
  failed: boolean;
}

export const useDeferred = create<Loading>(() => ({ failed: false }));

/** Unlike `React.lazy`, this can be tried again after the network has failed it. */
export async function loadDeferred(): Promise<void> {
  if (useDeferred.getState().parts) return;
  useDeferred.setState({ failed: false });
  try {
    useDeferred.setState({ parts: await import('./deferred') });
  } catch (error) {
    console.error(error);
    useDeferred.setState({ failed: true });
  }
}
