import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { paths } from './paths';
import { readSettings } from './settings';

const DATABASE_URL = 'postgres://127.0.0.1/insurance';

test('with nothing set, it is the demo on loopback', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({ mode: 'demo', HOST: '127.0.0.1', PORT: 3000 });
  expect(readSettings({ DATABASE_URL, DEMO: '1' }).mode).toBe('demo');
});

test('production names everything that is missing or wrong, at once', () => {
  const start = () => readSettings({ DATABASE_URL, PORT: 'eighty', INTEGRATION_API_KEY: 'short' });
  const names = [
    'PUBLIC_URL',
    'INSURER_FILE',
    'ENCRYPTION_KEY',
    'SMTP_URL',
    'STRIPE_SECRET_KEY',
    'S3_BUCKET',
  ];
  for (const name of [...names, 'PORT:', 'INTEGRATION_API_KEY: needs at least 32']) {
    expect(start).toThrow(name);
  }
});

test("a roadside partner's key is long, and is not the insurer's own", () => {
  const key = 'k'.repeat(32);
  expect(() => readSettings({ ROADSIDE_API_KEY: 'short' })).toThrow('ROADSIDE_API_KEY');
  expect(() => readSettings({ ROADSIDE_API_KEY: key, INTEGRATION_API_KEY: key })).toThrow('differ');
});

test('the demo refuses a live Stripe key, since its sign-ins are public', () => {
  expect(() => readSettings({ STRIPE_SECRET_KEY: 'sk_live_made_up' })).toThrow('STRIPE_SECRET_KEY');
});

test("faults in the insurer's file are named by field, and a byte-order mark is none", () => {
  const INSURER_FILE = join(mkdtempSync(join(inject('scratch'), 'insurer-')), 'insurer.json');
  const insurer = JSON.parse(readFileSync(paths.demoInsurer, 'utf8'));

  writeFileSync(INSURER_FILE, `\uFEFF${JSON.stringify({ ...insurer, name: 'Other Mutual' })}`);
  expect(readSettings({ INSURER_FILE }).insurer.name).toBe('Other Mutual');

  writeFileSync(INSURER_FILE, JSON.stringify({ ...insurer, naic: '12', timeZone: 'Eastern' }));
  expect(() => readSettings({ INSURER_FILE })).toThrow(
    /naic: must be five digits[^]*timeZone: must be/,
  );
});
