import { randomInt } from 'node:crypto';
import { addDays, dateIn } from '@insurance/domain/dates';
import { expect, look, test } from './support';
import { button, field, goOffline, goOnline, signIn, title } from './support/app';
import {
  choose,
  expectAmountDue,
  fillCard,
  lookUp,
  paymentsOn,
  reviewAndPay,
  shown,
} from './support/paying';

const APPROVED = '4242 4242 4242 4242';

test('6. Express Pay refusal', async ({ page, server }) => {
  const accountNumber = `00${randomInt(1e7, 1e8)}`;
  const policy = await server.addPolicy({ accountNumber });
  const { customerId } = policy;
  await server.addPolicy({ accountNumber, customerId, type: 'home', billedDue: -4210 });

  await page.goto('/');
  await button(page, 'Express Pay').click();
  await look(page, 'express-lookup');
  await lookUp(page, accountNumber.slice(2), '06103-1234');
  await expect(shown(page, 'Policyholder: T. H.')).toBeVisible();
  await look(page, 'express-bills');
  await button(page, /^Home policy/).click();
  await expect(shown(page, 'a credit of $42.10')).toBeVisible();
  await look(page, 'bill-credit');
  await button(page, 'Pay another policy').click();
  await button(page, /^Auto policy/).click();
  await expect(page.getByRole('main')).not.toContainText(policy.number);

  await field(page, 'Amount').fill('50');
  await fillCard(page, '4000 0000 0000 0002');
  await look(page, 'express-form');
  // Pay comes up where Review was, and must not get the second tap.
  await button(page, 'Review payment').dblclick({ delay: 150 });
  await button(page, 'Pay $50.00').click();
  await expect(shown(page, 'Payment declined')).toBeVisible();
  await expect(shown(page, 'The bank declined it.')).toBeVisible();
  await look(page, 'payment-declined');
  expect(await paymentsOn(server, policy)).toEqual(['refused 5000']);
  await button(page, 'Back to the bill').click();
  await expectAmountDue(page, '$120.00');

  await test.step('another card pays at once, after 3-D Secure', async () => {
    await expect(field(page, 'Amount')).toHaveValue('50');
    await button(page, 'Asks for 3-D Secure').click();
    await field(page, 'Email for a receipt (optional)').fill(`${customerId}@example.com`);
    await reviewAndPay(page, '$50.00');
    await expect(button(page, 'Approve')).toBeVisible();
    await look(page, 'payment-challenge');
    await button(page, 'Approve').click();
    await expect(shown(page, 'Payment received')).toBeVisible();
    await server.mailTo(`${customerId}@example.com`);
  });

  await test.step('the receipt and its PDF outlast a reload', async () => {
    await page.reload();
    await expect(shown(page, 'Visa ending in 3220')).toBeVisible();
    await look(page, 'receipt');
    await button(page, 'PDF receipt').click();
    await expect(shown(page, /PAY-\w{10}/)).toBeVisible();
    await expect(button(page, 'Print/Share PDF')).toBeVisible();
    await look(page, 'receipt-pdf');
  });

  await test.step('five wrong lookups lock the device out', async () => {
    await page.goto('/express-pay');
    for (let tries = 0; tries < 5; tries++) {
      await Promise.all([page.waitForResponse(/lookup/), lookUp(page, policy.number, '99999')]);
      await expect(button(page, 'Find my bill')).not.toHaveAttribute('aria-busy', 'true');
    }
    await lookUp(page, policy.number);
    await expect(shown(page, 'Express Pay is locked for 15 min')).toBeVisible();
    await look(page, 'express-locked');
  });
});

test('7. Overpay blocked', async ({ page, server }) => {
  const { email, policy } = await server.addCustomer({ status: 'lapsed' });
  await signIn(page, email, '/pay');
  await expectAmountDue(page, '$120.00');

  await field(page, 'Amount').fill('150');
  await expect(page.getByRole('alert')).toHaveText('You cannot pay more than the amount due.');
  await expect(button(page, 'Review payment')).toBeDisabled();
  await expect(shown(page, 'Paying does not restore your coverage')).toBeVisible();
  await look(page, 'pay-overpay');

  await test.step('offline, nothing is sent or queued', async () => {
    await choose(page, 'Minimum');
    await fillCard(page, APPROVED);
    await goOffline(page);
    await reviewAndPay(page, '$40.00');
    await expect(shown(page, 'You are offline')).toBeVisible();
    await look(page, 'pay-offline');
    await goOnline(page);
    await page.reload();
    await expectAmountDue(page, '$120.00');
    expect(await paymentsOn(server, policy)).toEqual([]);
  });
});

test('a lost reply, a retry, a second tab and a relaunch make one payment and one receipt', async ({
  page,
  context,
  server,
}) => {
  const policy = await server.addPolicy();
  await page.goto('/express-pay');
  await lookUp(page, policy.number);
  await field(page, 'Amount').fill('86,40');
  await button(page, 'Slow, then approved').click();

  await context.route('**/api/v1/payments', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await reviewAndPay(page, '$86.40');
  await expect(shown(page, 'No answer yet')).toBeVisible();
  await look(page, 'payment-unanswered');
  await button(page, 'Try again').click();

  const tab = await context.newPage();
  await tab.goto('/express-pay');
  await expect(shown(tab, 'No answer yet')).toBeVisible();
  await page.close();
  await context.unrouteAll({ behavior: 'wait' });
  await tab.reload();

  await expect(shown(tab, 'Your last payment went through')).toBeVisible();
  await look(tab, 'payment-earlier');
  await button(tab, 'See the receipt').click();
  await expect(shown(tab, 'Payment received')).toBeVisible();
  expect(await paymentsOn(server, policy)).toEqual(['authorised 8640']);

  await tab.goto('/express-pay');
  await expect(button(tab, /^\$86\.40/)).toHaveCount(1);
  await lookUp(tab, policy.number);
  await expectAmountDue(tab, '$33.60');
});

test('the main job: import a book, sign in, save the card, pay, import again, go offline', async ({
  page,
  server,
}) => {
  const today = dateIn();
  const number = `PA-${randomInt(1e6, 1e7)}`;
  const email = `${number.toLowerCase()}@example.com`;
  const vin = '2HGFC2F59JH000004';
  const policy = {
    policy_number: number,
    customer_id: `C-${number}`,
    holder_name: 'Rosa Ibáñez',
    holder_email: email,
    type: 'auto',
    status: 'active',
    street: '9 Mill Road',
    city: 'Keene',
    state: 'NH',
    zip: '3431',
    effective_date: addDays(today, -60),
    expiry_date: addDays(today, 305),
    id_card_eligible: 'Y',
    amount_due: '"$1,310.00"',
    minimum_due: '131.00',
    due_date: addDays(today, 21),
    as_of: addDays(today, -2),
  };
  const book = {
    policies: `${Object.keys(policy)}\n${Object.values(policy)}\n`,
    vehicles: `policy_number,vin,year,make,model\n${number},${vin},2018,Honda,Civic\n`,
    drivers: `policy_number,name,dob,licence_number,licence_state\n${number},Rosa Ibáñez,4/9/1979,NHL10000001,NH\n`,
    coverages: `policy_number,name,limit,deductible\n${number},Collision,Actual cash value,500\n`,
  };
  async function importBook() {
    for (const [kind, csv] of Object.entries(book))
      await server.call('POST', `/imports/${kind}`, csv);
  }

  await importBook();
  await server.addAccount({ customerId: policy.customer_id, name: policy.holder_name, email });
  await signIn(page, email);
  await expect(shown(page, number)).toBeVisible();
  await button(page, 'ID Card').click();
  await button(page, 'Save to device').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.goBack();

  await button(page, `Pay now for ${number}`).click();
  await choose(page, 'Minimum');
  await fillCard(page, APPROVED);
  await reviewAndPay(page, '$131.00');
  await expect(shown(page, 'Payment received')).toBeVisible();
  await button(page, 'Done').click();
  await expect(title(page)).toHaveText('Dashboard');
  await expect(shown(page, '$1,179.00')).toBeVisible();

  await importBook();
  await page.goto('/pay');
  await expectAmountDue(page, '$1,179.00');

  await goOffline(page);
  const relaunched = await page.context().newPage();
  await page.close();
  await relaunched.goto('/');
  await relaunched.reload();
  await button(relaunched, 'Show saved ID card').click();
  await expect(shown(relaunched, vin)).toBeVisible();
  await expect(shown(relaunched, /^Saved copy, last updated/)).toBeVisible();
});
