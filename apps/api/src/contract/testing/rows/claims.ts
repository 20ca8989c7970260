import { guestReport } from '../../../modules/claims/testing/claims';
import {
  andBackOffice,
  backOffice,
  customers,
  customersAndGuests,
  customersAndVisitors,
  dispatchers,
  owner,
  ownerOrGuest,
  staff,
} from '../answers';
import { listing, on, type Row } from '../request';
import { photoUpload, towOrder, type Scene } from '../scene';

type Claim = 'claim' | 'guestClaim';

const message = { body: 'Any news?' };
const order = () => ({ provider: 'Test Towing', arrivalAt: new Date().toISOString() });

const upToMessage = (record: Claim) => async (scene: Scene) => {
  const { id, guest } = await scene[record]();
  const sent = await scene.made((guest ?? scene.customer).post(`/claims/${id}/messages`, message));
  return { params: [id], body: { upTo: sent.id }, guest };
};

const onPhoto = (record: Claim) => async (scene: Scene) => {
  const { id, guest } = await scene[record]();
  const upload = (guest ?? scene.customer).post(
    `/claims/${id}/photos`,
    photoUpload.body,
    photoUpload,
  );
  return { params: [id, (await scene.made(upload)).id], guest };
};

async function onDispatchedTow(scene: Scene) {
  const { id } = await scene.tow();
  await scene.made(scene.api.integration.post(`/staff/service-requests/${id}/dispatch`, order()));
  return { params: [id] };
}

// prettier-ignore
export const claimRows: Row[] = [
  ['POST /claims', { ...customersAndGuests, otherCustomer: 404 }, ({ policyNumber }) =>
    ({ body: guestReport({ policyNumber }) })],
  ['GET /claims', customers, listing('claim')],
  ['GET /claims/joinable', customers, listing('joinableClaim')],
  ['POST /claims/{id}/join', owner, on('joinableClaim')],
  ...(['claim', 'guestClaim'] as const).flatMap((claim): Row[] => [
    ['GET /claims/{id}', ownerOrGuest, on(claim)],
    ['POST /claims/{id}/messages', ownerOrGuest, on(claim, message)],
    ['POST /claims/{id}/read', ownerOrGuest, upToMessage(claim)],
    ['POST /claims/{id}/photos', ownerOrGuest, async (scene) => ({ ...(await on(claim)(scene)), ...photoUpload })],
    ['GET /claims/{id}/photos/{photoId}', andBackOffice(ownerOrGuest), onPhoto(claim)],
  ]),

  ['GET /staff/claims', backOffice, listing('claim')],
  ['GET /staff/claims/{id}', backOffice, on('claim')],
  ['POST /staff/claims/{id}/events', backOffice, on('claim', { status: 'assigned', handlerName: 'Pat Lee' })],
  ['POST /staff/claims/{id}/messages', backOffice, on('claim', message)],
  ['POST /staff/claims/{id}/answered', backOffice, upToMessage('claim')],
  ['POST /staff/claims/{id}/notes', staff, on('claim', message)],
  ['POST /staff/claims/{id}/join', backOffice, on('guestClaim', { verifiedBy: 'A call back' })],
  ['PUT /staff/claims/{id}/policy', backOffice, (scene) =>
    on('guestClaim', { policyNumber: scene.policyNumber })(scene)],
  ['PUT /staff/claims/{id}/handler', staff, async (scene) =>
    on('claim', { handlerId: (await scene.api.handler()).user.id })(scene)],

  ['POST /service-requests', customersAndVisitors, ({ policyNumber }) => ({ body: { ...towOrder, policyNumber } })],
  ['GET /service-requests', customers, listing('tow')],
  ...(['tow', 'guestTow'] as const).flatMap((tow): Row[] => [
    ['GET /service-requests/{id}', ownerOrGuest, on(tow)],
    ['POST /service-requests/{id}/cancel', ownerOrGuest, on(tow)],
  ]),

  ['GET /staff/service-requests', dispatchers, listing('tow')],
  ['GET /staff/service-requests/{id}', dispatchers, on('tow')],
  ['POST /staff/service-requests/{id}/dispatch', dispatchers, (scene) => on('tow', order())(scene)],
  ['POST /staff/service-requests/{id}/complete', dispatchers, onDispatchedTow],
  ['POST /staff/service-requests/{id}/cancel', dispatchers, on('tow', { reason: 'No truck is free' })],
];
