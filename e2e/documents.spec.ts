import { renderPdf } from '../apps/api/src/adapters/pdf';
import { desk, expect, look, test } from './support';
import { button, field, signIn } from './support/app';
import { signInToConsole } from './support/console';

test('12. Paperless needs an email', async ({ page, server }) => {
  const { email } = await server.addCustomer();
  await signIn(page, email, '/documents');
  const paperless = page.getByRole('switch', { name: /Paperless/ });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await look(page, 'documents-empty');

  await paperless.click();
  await expect(page.getByRole('heading', { name: 'First, your email' })).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await look(page, 'paperless-email');

  await field(page, 'Delivery email').fill(email);
  await button(page, 'Continue').click();
  await expect(page.getByText('You can withdraw at any time')).toBeVisible();
  await look(page, 'paperless-consent');
  await button(page, 'I agree').click();
  await server.mailTo(email, /Paperless delivery is on/);
  await expect(paperless).toBeChecked();

  await paperless.click();
  await expect(paperless).not.toBeChecked();
});

test('staff upload and mail a document; the customer reads it and makes a letter', async ({
  page,
  newDevice,
  server,
}) => {
  const { email, policy } = await server.addCustomer({ type: 'home' });
  const blocks = [{ text: 'Your policy renews soon.' }];
  const pdf = await renderPdf({
    insurer: server.context.insurer,
    language: 'en',
    title: 'Renewal',
    blocks,
  });

  const staff = await newDevice(desk);
  async function upload(buffer: Buffer) {
    await staff
      .locator('input[type=file]')
      .setInputFiles({ name: 'Renewal offer.pdf', mimeType: 'application/pdf', buffer });
    await button(staff, 'Upload').click();
  }
  await signInToConsole(staff, `/documents?policy=${policy.number}`);
  await button(staff, 'Upload a document').click();
  await upload(Buffer.from('Only text'));
  await expect(staff.getByText('That file is not a complete PDF')).toBeVisible();
  await look(staff, 'documents-desk-upload');
  await upload(pdf);
  await expect(button(staff, 'Mark mailed: Renewal offer')).toBeVisible();
  await look(staff, 'documents-desk');
  await button(staff, 'Remove Renewal offer').click();
  await look(staff, 'documents-desk-remove');
  await button(staff, 'Cancel').click();
  await button(staff, 'Mark mailed: Renewal offer').click();
  await expect(staff.getByRole('cell', { name: 'Mailed', exact: true })).toBeVisible();

  await signIn(page, email, '/documents');
  await button(page, /Renewal offer/).click();
  await expect(page.getByRole('group', { name: 'Page 1 of 1' })).toContainText(
    'Your policy renews soon.',
  );
  await page.goBack();

  await button(page, 'Proof-of-insurance letter').click();
  await field(page, 'Lender or dealer').fill('First Test Bank');
  await look(page, 'letter');
  await button(page, 'Make letter').click();
  await expect(page.getByRole('group', { name: 'Page 1 of 1' })).toContainText(policy.number);
  await look(page, 'document');
  await page.goBack();
  await expect(button(page, /Proof of insurance: First Test Bank/)).toBeVisible();
  await look(page, 'documents');

  await test.step('the letter follows the browser into Spanish, and staff are told', async () => {
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'languages', { value: ['es-MX'] });
      dispatchEvent(new Event('languagechange'));
    });
    await expect(page).toHaveTitle(/^Documentos y preferencias/);
    await button(page, /Comprobante de seguro: First Test Bank/).click();
    const firstPage = page.getByRole('group', { name: 'Página 1 de 1' });
    await expect(firstPage).toContainText('Número de póliza');
    await look(page, 'document-spanish');
    await button(page, 'Ver en inglés').click();
    await expect(firstPage).toContainText('Policy number');

    await staff.reload();
    await expect(staff.getByText('Reads Spanish').first()).toBeVisible();
  });
});

test('staff read feedback, with its ratings charted', async ({ newDevice, server }) => {
  const token = await server.tokenOf((await server.addCustomer()).email);
  const comment = '<b>Far</b> too slow';
  await server.call('POST', '/feedback', { rating: 1, topic: 'app', comment }, token);

  const staff = await newDevice(desk);
  await signInToConsole(staff, '/feedback');
  await expect(staff.getByText(comment)).toBeVisible();
  await expect(staff.getByText(/^Week of/)).toHaveCount(26);
  await look(staff, 'feedback-desk');
  await staff.getByLabel('Topic').selectOption('billing');
  await expect(staff.getByText(comment)).toBeHidden();
});
