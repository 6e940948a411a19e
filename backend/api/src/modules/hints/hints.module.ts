import { Global, Module } from '@nestjs/common';
import { Hints } from './hints';

@Global()
@Module({ providers: [Hints], exports: [Hints] })
export class HintsModule {}
