/** What each kind of caller must be told. Written by hand, and never read from the routes. */

/** Any status from 200 to 299. */
export const YES = 'yes';

type Answer = typeof YES | number;

export interface Answers {
  /** Whoever the record belongs to: a customer, or the guest who made it. */
  owner: Answer;
  nobody: Answer;
  /** Guests, each with the token of another record. */
  claimGuest: Answer;
  billGuest: Answer;
  towGuest: Answer;
  otherCustomer: Answer;
  /** A session of the customer's own that has been idle too long. */
  expired: Answer;
  handler: Answer;
  admin: Answer;
  integration: Answer;
  roadside: Answer;
}

const guests = (answer) => ({ claimGuest: answer, billGuest: answer, towGuest: answer });

function everyone(answer): Answers {
  const outsiders = { nobody: answer, expired: answer, ...guests(answer) };
  const staff = { handler: answer, admin: answer, integration: answer, roadside: answer };
  return { owner: answer, otherCustomer: answer, ...outsiders, ...staff };
}

const closed: Answers = { ...everyone(403), nobody: 401, expired: 401 };

/** The token counts for nothing: the request carries its own proof, or needs none. */
export const anyone = everyone(YES);

/** Every customer gets an answer, about themselves. */
export const customers: Answers = { ...closed, owner: YES, otherCustomer: YES };
export const customersAndVisitors: Answers = { ...customers, nobody: YES };
export const customersAndGuests: Answers = { ...customersAndVisitors, ...guests(YES) };

/** Someone else's record looks like none at all. */
export const owner: Answers = { ...closed, owner: YES, otherCustomer: 404 };
export const ownerOrGuest: Answers = { ...owner, ...guests(404) };
export const billGuests: Answers = { ...closed, owner: YES, billGuest: YES };

export const admins: Answers = { ...closed, admin: YES };
export const staff: Answers = { ...admins, handler: YES };
export const systems: Answers = { ...closed, integration: YES };
export const backOffice: Answers = { ...staff, integration: YES };
export const dispatchers: Answers = { ...backOffice, roadside: YES };

export const andBackOffice = (answers: Answers): Answers => ({
  ...answers,
  handler: YES,
  admin: YES,
  integration: YES,
});
