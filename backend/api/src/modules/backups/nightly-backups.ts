import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { MINUTE_MS } from '@school-transport/rules';
import dayjs from 'dayjs';
import { execFile } from 'node:child_process';
import { access, constants, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Clock } from '../../common/clock';
import { log } from '../../common/log';
import { repeat, type Repeating } from '../../common/repeat';
import { COMMAND_FILE } from '../../config/paths';
import { Settings } from '../../config/settings';
import { Database } from '../../infra/database/database';
import { hasSchool } from '../../infra/database/prepare';

const KEPT = 14;
const EVERY_MS = 10 * MINUTE_MS;
/** Other files in the folder are never touched. */
const OURS = /^school-transport-\d{4}-\d\d-\d\d\.backup$/;

/** The newest first. */
async function backupsIn(folder: string): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => OURS.test(name));
  return names
    .sort()
    .reverse()
    .map((name) => join(folder, name));
}

/** Makes each day's backup as soon as it can: after midnight, or at start if it was missed. */
@Injectable()
export class NightlyBackups implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly stop = new AbortController();
  private job?: Repeating;

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const folder = this.settings.backupDir;
    if (!folder) return;
    try {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await access(folder, constants.W_OK);
    } catch (cause) {
      throw new Error(`--backups names a folder that cannot be written: ${folder}`, { cause });
    }
    this.job = repeat(EVERY_MS, () => this.backUpIfDue(folder));
    void this.job.now();
  }

  async onModuleDestroy(): Promise<void> {
    this.stop.abort();
    await this.job?.stop();
  }

  async lastBackupAt(): Promise<string | null> {
    const { backupDir } = this.settings;
    const [newest] = backupDir ? await backupsIn(backupDir).catch(() => []) : [];
    return newest ? (await stat(newest)).mtime.toISOString() : null;
  }

  private async backUpIfDue(folder: string): Promise<void> {
    const today = dayjs(this.clock.now()).format('YYYY-MM-DD');
    const file = join(folder, `school-transport-${today}.backup`);
    if ((await backupsIn(folder)).includes(file) || !(await hasSchool(this.database))) return;
    // In a process of its own, so that marks do not share a thread with it.
    const command = [COMMAND_FILE, 'backup', file, '--data', this.settings.dataDir];
    const { signal } = this.stop;
    try {
      await promisify(execFile)(process.execPath, command, { signal });
    } catch (error) {
      const { stderr: cause } = error as { stderr?: string };
      return signal.aborted ? undefined : log.error({ cause }, 'the backup failed');
    }
    for (const old of (await backupsIn(folder)).slice(KEPT)) await rm(old, { force: true });
    log.info('backed up');
  }
}
