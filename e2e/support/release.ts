import { cp, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { writeServiceWorker } from '../../scripts/build/service-worker';
import { DIST, WORK } from '../../scripts/lib/paths';
import { removeFolder } from '../../scripts/lib/scratch';
import { launchOwnServer } from './own-server';
import type { BuiltServer } from './server';

/** A server on its own copy of the build, whose web app can be replaced by a later release. */
export class UpgradableServer {
  private constructor(
    readonly server: BuiltServer,
    private readonly folder: string,
  ) {}

  static async launch(): Promise<UpgradableServer> {
    // Inside the project, where the server finds its libraries.
    const folder = await mkdtemp(join(WORK, 'release-'));
    await cp(DIST, folder, { recursive: true });
    return new UpgradableServer(await launchOwnServer({}, { cli: join(folder, 'cli.js') }), folder);
  }

  /** Call it while the server is stopped. The new page has `data-release` on its root. */
  async upgrade(release: string): Promise<void> {
    const web = join(this.folder, 'web');
    const page = await readFile(join(web, 'index.html'), 'utf8');
    await writeFile(
      join(web, 'index.html'),
      page.replace('<html', `<html data-release="${release}"`),
    );
    await Promise.all((await glob('sw.js.*', { cwd: web, absolute: true })).map(removeFolder));
    await writeServiceWorker(web);
  }

  async dispose(): Promise<void> {
    await this.server.dispose();
    await removeFolder(this.folder);
  }
}
