import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { demoPassword } from '@insurance/domain/demo';
import { chromium, expect as expectOnPage } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { bookFile, policyAt } from '../bench/support/book';
import manifest from '../package.json' with { type: 'json' };
import { launchOptions } from '../scripts/browser';
import { newCaller, photoForm, reportOn } from './support/caller';
import { scratchFolder, serve } from './support/production';

const execute = promisify(execFile);

const sources = {
  async 'a tarball'(folder: string) {
    await execute('npm', ['pack', '--pack-destination', folder]);
    return `./${readdirSync(folder).find((file) => file.endsWith('.tgz'))}`;
  },
  'a git URL': async () => `git+${pathToFileURL(process.cwd())}`,
};

test.each(Object.keys(sources))(
  'installed from %s, the command does the main job',
  async (source) => {
    const cwd = scratchFolder();
    writeFileSync(join(cwd, 'package.json'), '{}');
    // As in a shell of the user's own, without the settings of the npm and test run around this one.
    const env = Object.fromEntries(
      Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV|VITEST)/.test(name)),
    );
    await execute('npm', ['install', await sources[source](cwd)], { cwd, env });

    const program = join(cwd, 'node_modules/.bin/car-insurance-account');
    const command = (...args: string[]) => execute(program, args, { cwd, env });
    expect((await command('--version')).stdout).toBe(`${manifest.version}\n`);
    expect((await command('--help')).stdout).toMatch(
      /(?=[^]*serve)(?=[^]*import)(?=[^]*migrate)(?=[^]*create-admin)/,
    );
    await expect(command('improt')).rejects.toMatchObject({ code: 1 });

    const server = await serve({ DATA_DIR: join(cwd, '.data') }, [program]);
    await expect(command('migrate')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Another process'),
    });

    const { policy_number: policyNumber, customer_id } = policyAt(0);
    mkdirSync(join(cwd, 'book'));
    for (const kind of ['policies', 'vehicles']) {
      const csv = [...bookFile(kind, 3)].join('').replace(`,${customer_id},`, ',C-1002,');
      writeFileSync(join(cwd, 'book', `${kind}.csv`), csv);
    }
    await command('import', 'book');

    const device = newCaller(() => server.url);
    const session = await device.post('/auth/sign-in', {
      email: 'paper@example.com',
      password: demoPassword,
    });
    const customer = device.withToken(session.accessToken);
    const policy = async () =>
      (await customer.get('/policies')).find(({ number }) => number === policyNumber);
    const { id: policyId, amountDue: amount } = await policy();
    await customer.post('/payments', {
      policyId,
      amount,
      method: 'card',
      paymentToken: 'test_approved',
    });
    await command('import', 'book');
    expect((await policy()).amountDue).toBe('0.00');

    // Each of these loads a font, a table or a native library that the package must bring along.
    const [card] = await customer.get(`/policies/${policyId}/idcards`);
    expect(String(await customer.get(card.pdfUrl))).toMatch(/^%PDF/);
    const claim = await customer.post('/claims', reportOn(policyNumber));
    expect(await customer.post(`/claims/${claim.id}/photos`, await photoForm())).toHaveProperty(
      'url',
    );
    expect(await customer.get('/vehicles/decode?vin=1HGCV1F30KA000001')).toMatchObject({
      make: 'Honda',
    });
    expect((await device.get('/geocode?q=06103')).label).toContain('06103');
    expect((await device.get('/map/tiles/4/4/5')).length).toBeGreaterThan(0);

    const browser = await chromium.launch(launchOptions());
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    for (const path of ['/sign-in', '/console']) {
      await page.goto(server.url + path);
      await expectOnPage(page.getByRole('textbox', { name: 'Email' })).toBeVisible({
        timeout: 60_000,
      });
    }
    expect(await server.stop()).toBe(0);
  },
);
