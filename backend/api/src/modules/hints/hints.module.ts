import { Global, Module } from '@nestjs/common';
import { Audience } from './audience';
import { Hints } from './hints';
import { HintsGateway } from './hints.gateway';

@Global()
@Module({ providers: [Hints, Audience, HintsGateway], exports: [Hints] })
export class HintsModule {}
