import { Module } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { FlagsModule } from '../flags/flags.module';
import { TripChanges } from '../trips/trip-changes';
import { TripsModule } from '../trips/trips.module';
import { carryOverExplanations, takeBackExplanations } from './carry-over.repository';
import { CorrectionsController } from './corrections.controller';
import { CorrectionsService } from './corrections.service';

@Module({
  imports: [FlagsModule, TripsModule],
  controllers: [CorrectionsController],
  providers: [CorrectionsService],
})
export class CorrectionsModule {
  constructor(changes: TripChanges, clock: Clock) {
    changes.within(async (tx, { event, trip }) => {
      if (event === 'started' || event === 'switched') {
        await carryOverExplanations(tx, trip, clock.now());
      } else if (event === 'cancelled') {
        await takeBackExplanations(tx, trip.id);
      }
    });
  }
}
