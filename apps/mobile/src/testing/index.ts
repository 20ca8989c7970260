export { API_MARK, apiUrl, json, noContent, problem, server } from './api';
export { renderApp, renderScreen } from './render';
export { signInAs, testAccount } from './session';
