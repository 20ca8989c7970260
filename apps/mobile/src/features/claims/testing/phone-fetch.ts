import { normalizeBodyInitAsync } from 'expo/src/winter/fetch/RequestUtils';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { Headers as PhoneHeaders, Request as PhoneRequest } from 'whatwg-fetch';

export interface Sent {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Uint8Array | null;
}

/**
 * Gives the app the `Request`, `Headers` and `FormData` that phones have, and Expo's own code for turning a
 * body into bytes. `transfer` stands in for the native half. Returns the way back.
 */
export function installPhoneFetch(transfer: (sent: Sent) => Promise<Response> | Response) {
  const node = { fetch, Headers, Request, FormData };
  // jest-expo replaces this patch with a mock.
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(PhoneFormData);

  async function phoneFetch({ method, url, headers, _bodyInit }) {
    const { body, overriddenHeaders = [] } = await normalizeBodyInitAsync(_bodyInit);
    const all = [...headers, ...overriddenHeaders].map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]);
    const path = new URL(url).pathname.replace('/api/v1', '');
    return transfer({ method, path, headers: Object.fromEntries(all), body });
  }

  Object.assign(globalThis, {
    fetch: phoneFetch,
    Headers: PhoneHeaders,
    Request: PhoneRequest,
    FormData: PhoneFormData,
  });
  return () => Object.assign(globalThis, node);
}
