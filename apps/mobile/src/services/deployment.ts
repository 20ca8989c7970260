/** Which insurer this is, and whether it is the demo. Known from the first frame, then refreshed. */
import { unwrap, type Schemas } from '@insurance/api-client';
import { appVersion, bundledDeployment } from '../platform/installation';
import { anonymous } from './api';
import { stored, useStored } from './storage';

type Deployment = Schemas['Deployment'];

const deployment = stored<Deployment>('deployment', {
  demo: false,
  stripePublishableKey: null,
  mapStyleUrl: null,
  minimumAppVersion: appVersion,
  ...bundledDeployment,
});

export const currentDeployment = deployment.get;
export const useDeployment = () => useStored(deployment);
export const useInsurer = () => useDeployment().insurer;

export async function refreshDeployment(): Promise<void> {
  try {
    const latest = await unwrap(anonymous.GET('/deployment'));
    if (JSON.stringify(latest) !== JSON.stringify(deployment.get())) await deployment.set(latest);
  } catch {
    // What is already known serves until the next try.
  }
}

function isOlder(version: string, than: string): boolean {
  const ours = version.split('.').map(Number);
  const gaps = than.split('.').map((part, index) => Number(part) - (ours[index] ?? 0));
  return (gaps.find((gap) => gap !== 0) ?? 0) > 0;
}

export const useUpdateNeeded = () => isOlder(appVersion, useDeployment().minimumAppVersion);
