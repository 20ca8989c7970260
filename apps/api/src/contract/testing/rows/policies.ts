import { car, home, teen } from '../../../modules/changes/testing/steps';
import { csv, policyRow } from '../../../modules/imports/testing/files';
import { andBackOffice, anyone, backOffice, customers, owner, systems, YES } from '../answers';
import { listing, on, type Row } from '../request';
import { pdfUpload, type Scene } from '../scene';

const hartford = { lat: 41.77, lng: -72.68 };
const paperless = { paperless: true, deliveryEmail: 'inbox@example.com', consentVersion: '1' };

const change = (kind: string, payload: object) => (scene: Scene) => ({
  body: { policyId: scene.policy().id, kind, payload },
});

function onIdCard(scene: Scene) {
  const { id, vehicle, term } = scene.policy();
  return { params: [id, `${vehicle.id}_${term.effective}`] };
}

const book = () => ({
  params: ['policies'],
  body: Buffer.from(csv([policyRow()])),
  headers: { 'content-type': 'text/csv' },
});

// prettier-ignore
export const policyRows: Row[] = [
  ['GET /policies', customers],
  ['GET /policies/{id}', owner, on('policy')],
  ['GET /policies/{id}/idcards', owner, on('policy')],
  ['GET /policies/{id}/idcards/{cardId}/pdf', owner, onIdCard],
  ['POST /imports/{kind}', { ...systems, admin: YES }, book],
  ['GET /feed', systems, listing('change')],

  ['POST /change-requests', owner, change('address', home)],
  ['POST /change-requests', owner, (scene) =>
    change('replaceVehicle', { ...car, replaces: { id: scene.policy().vehicle.id } })(scene)],
  ['POST /change-requests', owner, change('addDriver', teen)],
  ['GET /change-requests', customers, listing('change')],
  ['GET /change-requests', customers, async (scene) => ({ query: { policyId: (await scene.change()).policyId } })],
  ['GET /change-requests/{id}', owner, on('change')],
  ['POST /change-requests/{id}/accept', owner, on('quotedChange')],
  ['POST /change-requests/{id}/decline', owner, on('quotedChange')],
  ['POST /change-requests/{id}/withdraw', owner, on('change')],
  ['GET /vehicles/decode', andBackOffice(customers), () => ({ query: { vin: car.vin } })],

  ['GET /staff/change-requests', backOffice, listing('change')],
  ['GET /staff/change-requests/{id}', backOffice, on('change')],
  ['POST /staff/change-requests/{id}/quote', backOffice, on('change', { premiumDelta: '50.00' })],
  ['POST /staff/change-requests/{id}/reject', backOffice, on('change', { reason: 'Not insurable' })],
  ['POST /staff/change-requests/{id}/reveal-licence', backOffice, on('change')],
  ['POST /staff/drivers/{id}/reveal-licence', backOffice, ({ policy }) => ({ params: [policy().driver.id] })],

  ['GET /policies/{id}/documents', owner, async (scene) => ({ params: [(await scene.document()).policyId] })],
  ['GET /documents/{id}', owner, on('document')],
  ['GET /documents/{id}/pdf', andBackOffice(owner), on('document')],
  ['POST /policies/{id}/letters', owner, on('policy', { recipient: 'Test Lender' })],
  ['PATCH /policies/{id}/preferences', owner, on('policy', paperless)],

  ['GET /staff/documents', backOffice, listing('document')],
  ['POST /staff/documents', backOffice, ({ policyNumber }) => ({ query: { policyNumber, title: 'Notice' }, ...pdfUpload })],
  ['POST /staff/documents/{id}/mailed', backOffice, on('document')],
  ['DELETE /staff/documents/{id}', backOffice, on('document')],
  ['GET /staff/paperless-consents', backOffice, ({ policyNumber }) => ({ query: { policyNumber } })],

  ['POST /feedback', customers, () => ({ body: { rating: 5, topic: 'app' } })],
  ['GET /staff/feedback', backOffice, listing('feedback')],
  ['GET /staff/feedback/ratings', backOffice, listing('feedback')],
];

// prettier-ignore
export const openRows: Row[] = [
  ['GET /deployment', anyone],
  ['GET /health', anyone],
  ['GET /health/ready', anyone],
  ['GET /geocode', anyone, () => ({ query: { q: '06103' } })],
  ['GET /geocode/reverse', anyone, () => ({ query: hartford })],
  ['GET /places', anyone, () => ({ query: { kind: 'repair', ...hartford } })],
  ['GET /map/style', anyone],
  ['GET /map/tiles/{z}/{x}/{y}', anyone, () => ({ params: [4, 4, 5] })],
  ['GET /map/glyphs/{font}/{range}', anyone, () => ({ params: ['Overpass', '0-255'] })],
];
