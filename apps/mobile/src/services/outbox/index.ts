export { outbox, useHeldByLock, useOutbox } from './device-outbox';
export type { FiledReport, Item, ItemOf, ReportBody } from './items';
export { keepSending } from './keep-sending';
export { useRefusalOf } from './refusal';
