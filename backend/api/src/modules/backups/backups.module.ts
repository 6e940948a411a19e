import { Module } from '@nestjs/common';
import { BackupsController } from './backups.controller';
import { NightlyBackups } from './nightly-backups';

@Module({ controllers: [BackupsController], providers: [NightlyBackups] })
export class BackupsModule {}
