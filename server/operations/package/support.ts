import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { apiClient } from '../../test/support/client';
import { createCompany, photoForm, samplePhoto } from '../../test/support/company';
import { environmentWith, runProgram } from '../../test/support/program';
import { scratchFolder, serveForTest } from '../../test/support/scratch';

export const CHECKOUT = path.resolve(import.meta.dirname, '../../..');

export async function npm(args, cwd) {
  // What `npm test` says about the checkout must not steer an install elsewhere.
  const env = environmentWith({ npm_config_local_prefix: undefined, NODE_ENV: undefined, NODE_PATH: undefined });
  return (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 64e6 })).stdout;
}

/** Installs into an empty folder, and gives the path of the program. */
export async function install(source) {
  const folder = scratchFolder();
  writeFileSync(path.join(folder, 'package.json'), '{}');
  await npm(['install', '--prefer-offline', '--no-audit', '--no-fund', source], folder);
  return {
    program: path.join(folder, 'node_modules/.bin/waste-tracking'),
    root: path.join(folder, 'node_modules/waste-tracking'),
  };
}

async function expectPagesServed(server, root) {
  for (const [mount, folder] of [
    ['/', 'web'],
    ['/app/', 'app'],
  ]) {
    const page = await (await fetch(server.url + mount)).text();
    const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map((match) => match[1]);
    expect(scripts.length).toBeGreaterThan(0);
    for (const script of scripts) expect((await fetch(server.url + script)).status, script).toBe(200);
    // npm leaves some names out of a package, and Expo keeps fonts under one called node_modules.
    const fonts = readdirSync(path.join(root, 'dist', folder), { recursive: true });
    expect(
      fonts.some((name) => /\.(ttf|woff2)$/.test(name)),
      `fonts of ${folder}`,
    ).toBe(true);
  }
}

export async function expectMainJob({ program, root }) {
  const settings = { DATA_DIR: path.join(scratchFolder(), 'data') };
  const server = await serveForTest(settings, { program });
  await expectPagesServed(server, root);

  const company = await createCompany({ ...server, setupLink: () => /http\S+\/setup\S+/.exec(server.output())[0] });
  const route = await company.plan([await company.request({}, company.customer)]);
  const [stop] = route.stops;
  await company.driver.post(`/routes/${route.id}/start`, {});
  const event = await company.collect(stop);
  await company.driver.post(`/events/${event.id}/photos`, photoForm(await samplePhoto()));
  await company.sign([stop]);
  await company.depart(route);
  await company.receive(route, { qtyReceived: 540 });

  const manifest = await company.manifestOf(stop);
  expect(manifest).toMatchObject({ status: 'closed', varianceFlag: true });
  const pdf = await company.customer.get(`/manifests/${manifest.id}/pdf`);
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  for (const words of [manifest.number, '500', '540', 'Gwen Generator', 'Dev Driver', 'Olu Operator'])
    expect(text).toContain(words);

  for (const args of [['verify'], ['backup', path.join(scratchFolder(), 'backup.tar')]])
    expect(await runProgram(args, settings, program)).toMatchObject({ status: 0 });
  expect(await server.stop()).toBe(0);
}

export async function expectDemo({ program, root }) {
  // Neither of these may be used: nothing listens there.
  const untouched = { DATABASE_URL: 'postgres://127.0.0.1:1/live', SMTP_URL: 'smtp://127.0.0.1:1', HOST: '0.0.0.0' };
  const DATA_DIR = scratchFolder();
  const server = await serveForTest({ DATA_DIR, ...untouched }, { program, command: 'demo' });
  expect(server.output()).toContain('Listening on 127.0.0.1');
  expect(readdirSync(DATA_DIR)).toEqual(['demo']);
  await expectPagesServed(server, root);

  const roles = new Set();
  for (const [, email, password] of server.output().matchAll(/(\S+@\S+) +(\S+)$/gm)) {
    const { accessToken } = await server.anonymous.post('/auth/login', { email, password });
    const user = apiClient(server.url, accessToken);
    roles.add((await user.get('/me')).role);
    expect((await user.get('/batches')).items.length).toBeGreaterThan(0);
  }
  expect([...roles].sort()).toEqual(['admin', 'disposal', 'driver', 'generator']);
}
