// Installs the package in an empty folder, as a user would, and runs what was installed.
import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { API_PREFIX, OFFICE_PAGE_PATH, schoolListSchema } from '@school-transport/types';
import { Command } from 'commander';
import { execa } from 'execa';
import { bundleDependencies, dependencies, name, version } from '../package.json';
import { DEMO_READY, printed, SERVE_READY } from './lib/built-cli';
import { ROOT } from './lib/paths';
import { makeScratch, removeFolder } from './lib/scratch';

const { git } = new Command('npm run check:package --')
  .option('--git', "install the clone's last commit from its git URL, in place of the tarball")
  .parse()
  .opts<{ git?: true }>();

const folder = await makeScratch('package');
const inFolder = execa({ cwd: folder, env: { DATABASE_URL: undefined } });

async function packTarball(): Promise<string> {
  await execa('npm', ['pack', '--pack-destination', folder], { cwd: ROOT });
  return join(folder, `${name}-${version}.tgz`);
}

/** Each library in a folder's lockfile, as name@version. */
async function librariesIn(project: string): Promise<string[]> {
  const lockfile = JSON.parse(await readFile(join(project, 'package-lock.json'), 'utf8'));
  return Object.entries<{ version?: string }>(lockfile.packages)
    .filter(([path]) => path.includes('node_modules/'))
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

/** A library that is missing from `bundleDependencies` would be installed at its newest. */
async function checkVersions(): Promise<void> {
  const tested = new Set([`${name}@${version}`, ...(await librariesIn(ROOT))]);
  const untested = (await librariesIn(folder)).filter((library) => !tested.has(library));
  assert.deepEqual(untested, [], 'The package installs versions that were not tested.');
  const unpinned = Object.entries(dependencies).filter(
    ([library, range]) => !bundleDependencies.includes(library) && !/^\d+\.\d+\.\d+$/.test(range),
  );
  assert.deepEqual(unpinned, [], 'Add these to bundleDependencies.');
}

async function fetchOk(url: string): Promise<Response> {
  const response = await fetch(url);
  assert.equal(response.status, 200, `${url} answered ${response.status}.`);
  return response;
}

async function checkWebApp(url: string, base = ''): Promise<void> {
  const page = await (await fetchOk(url + base)).text();
  const scripts = page.match(/(?<=(src|href)=")[^"]+\.js(?=")/g);
  assert.ok(scripts, 'The web app has no script.');
  let code = '';
  for (const script of scripts) code += await (await fetchOk(url + script)).text();
  const assets = code.match(/(?<=["`])(\/office)?\/assets\/[^"`]+\.\w+(?=["`])/g);
  assert.ok(assets, 'The web app names no assets.');
  for (const asset of assets) await (await fetchOk(url + asset)).arrayBuffer();
  const notices = await (await fetchOk(`${url}${base}/notices.txt`)).text();
  assert.match(notices, /## react-dom[^]*SIL Open Font License/);
}

async function checkCommand(command: string, ready: RegExp, sampleSchools: number): Promise<void> {
  const bin = join(folder, 'node_modules/.bin', name);
  const program = inFolder(bin, [command, '--port', '0'], { reject: false });
  try {
    const [url] = await printed(program, ready);
    await checkWebApp(url);
    await checkWebApp(url, OFFICE_PAGE_PATH);
    const search = await fetchOk(`${url}${API_PREFIX}/schools?q=greenfield`);
    assert.equal(schoolListSchema.parse(await search.json()).length, sampleSchools);
    console.log(
      `The installed "${name} ${command}" serves the API, the web app and the office's page.`,
    );
  } finally {
    program.kill();
    await program;
  }
}

try {
  await writeFile(join(folder, 'package.json'), '{ "private": true }');
  const source = git ? `git+${pathToFileURL(ROOT).href}` : await packTarball();
  await inFolder('npm', ['install', '--engine-strict', '--no-audit', '--no-fund', source]);
  await checkVersions();
  await checkCommand('demo', DEMO_READY, 1);
  await checkCommand('serve', SERVE_READY, 0);
} finally {
  await removeFolder(folder);
}
