import { cancellation, dispatchOrder } from '@insurance/domain/service-request';
import type { Context } from '../../context';
import type { Access } from '../../http/access';
import type { Api } from '../../http/api';
import { pageOf } from '../../http/paging';
import { idParams } from '../../http/wire';
import { cancel, complete, dispatch } from './progress';
import { listQueue, queueQuery } from './queue';
import { requestForStaff } from './requests';
import { staffServiceRequestSchema } from './schemas';

const access: Access = ['handler', 'integration', 'roadside'];
const oneRequest = { params: idParams, response: { 200: staffServiceRequestSchema } };

export function dispatchRoutes(api: Api, context: Context) {
  const { db } = context;

  api.get(
    '/staff/service-requests',
    {
      config: { access },
      schema: {
        summary:
          'The dispatch queue: roadside before glass, oldest first; when `done`, newest first',
        querystring: queueQuery,
        response: { 200: pageOf(staffServiceRequestSchema) },
      },
    },
    (request) => listQueue(db, request.query),
  );

  api.get(
    '/staff/service-requests/:id',
    {
      config: { access },
      schema: { summary: 'A request, with the policy that it matched', ...oneRequest },
    },
    (request) => requestForStaff(db, request.params.id),
  );

  api.post(
    '/staff/service-requests/:id/dispatch',
    {
      config: { access },
      schema: {
        summary: 'Send a provider, or change the provider or the arrival time',
        body: dispatchOrder,
        ...oneRequest,
      },
    },
    async ({ caller, params, body }) => {
      await dispatch(context, caller, params.id, body);
      return requestForStaff(db, params.id);
    },
  );

  api.post(
    '/staff/service-requests/:id/complete',
    { config: { access }, schema: { summary: 'Mark a dispatched request done', ...oneRequest } },
    async ({ caller, params }) => {
      await complete(context, caller, params.id);
      return requestForStaff(db, params.id);
    },
  );

  api.post(
    '/staff/service-requests/:id/cancel',
    {
      config: { access },
      schema: { summary: 'Cancel a request, with a reason', body: cancellation, ...oneRequest },
    },
    async ({ caller, params, body }) => {
      await cancel(context, caller, params.id, body.reason);
      return requestForStaff(db, params.id);
    },
  );
}
