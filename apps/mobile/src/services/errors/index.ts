export { describeError, problemCodeOf, useDescribeError, WordedError } from './describe';
export { fieldFaults, placeFieldErrors } from './field-errors';
