export { problemOf } from '@insurance/api-client';
export { useAction } from './actions';
export { api, downloadFile, fileBody, unwrap, type Schemas } from './api';
export { deployment } from './deployment';
export { useMembers } from './members';
export { validateWith } from './problems';
export { usePages } from './queries';
export { useUser } from './session';
export { useUrlChoice, useUrlState } from './url';
