/** Apart from `service-requests`, because the home screen must load without any form. */
export { useRequestWords } from './naming';
export { OpenRequests } from './OpenRequests';
export { accountRequestsQuery, apiFor, follow, requestQuery, type ServiceRequest } from './queries';
