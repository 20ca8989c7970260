export { callerNow, callerOf, NOBODY, type Caller } from './caller';
export { absoluteUrl, api, apiAs, fetchAs, headersFor } from './client';
export { inPages } from './pages';
export { anonymous } from './transport';
