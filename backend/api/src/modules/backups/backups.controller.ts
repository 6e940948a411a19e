import { Controller, Get } from '@nestjs/common';
import { serverStatusSchema, type ServerStatus } from '@school-transport/types';
import { Endpoint } from '../../common/access/endpoint';
import { Settings } from '../../config/settings';
import { NightlyBackups } from './nightly-backups';

@Controller('office/status')
export class BackupsController {
  constructor(
    private readonly settings: Settings,
    private readonly backups: NightlyBackups,
  ) {}

  @Get()
  @Endpoint({
    access: 'office',
    scope: 'any staff',
    summary: 'Say when the server last made a backup, and its public address',
    reply: serverStatusSchema,
  })
  async status(): Promise<ServerStatus> {
    const nightlyBackups = this.settings.backupDir !== undefined;
    const { publicUrl = null } = this.settings;
    return { nightlyBackups, publicUrl, lastBackupAt: await this.backups.lastBackupAt() };
  }
}
