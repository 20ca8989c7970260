export { callerNow, NOBODY, type Caller } from './caller';
export { absoluteUrl, api, apiAs, fetchAs, headersFor } from './client';
export { anonymous } from './transport';
