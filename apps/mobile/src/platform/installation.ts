/** What this copy of the app was built with. */
import type { Insurer } from '@insurance/domain/insurer';
import Constants from 'expo-constants';
import { getLinkingURL } from 'expo-linking';

interface BuiltWith {
  version: string;
  scheme: string;
  extra: { apiOrigin: string; insurer: Insurer };
}

const { version, scheme, extra } = Constants.expoConfig as unknown as BuiltWith;

export const appVersion = version;
export const apiOrigin = extra.apiOrigin;
export const appScheme = scheme;
export const linkPrefixes = [`${scheme}://`, apiOrigin];

/** The link that opened the app, or else its front door. */
export const launchUrl = () => getLinkingURL() ?? `${apiOrigin}/`;

/** Enough of `GET /deployment` to draw every screen before the API has ever answered. */
export const bundledDeployment = { insurer: extra.insurer };
