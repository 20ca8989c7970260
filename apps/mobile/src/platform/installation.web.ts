import { version } from '../../../../package.json';
import type * as phone from './installation';

export const appVersion = version;
export const apiOrigin = location.origin;
export const linkPrefixes = [apiOrigin];
export const launchUrl = () => location.href;

/** The server writes its answer into the page, which saves the first screen a round trip. */
export const bundledDeployment: typeof phone.bundledDeployment = JSON.parse(
  document.getElementById('deployment')?.textContent ?? '',
);
