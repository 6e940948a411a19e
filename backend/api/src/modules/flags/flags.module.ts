import { Module } from '@nestjs/common';
import { noteLength } from '../habits/habits.repository';
import { TripChanges } from '../trips/trip-changes';
import { TripsModule } from '../trips/trips.module';
import { Evaluator } from './evaluator';
import { FlagsController } from './flags.controller';
import { FlagsService } from './flags.service';

@Module({
  imports: [TripsModule],
  controllers: [FlagsController],
  providers: [Evaluator, FlagsService],
  exports: [Evaluator],
})
export class FlagsModule {
  constructor(changes: TripChanges, evaluator: Evaluator) {
    changes.within(async (tx, { event, trip }) => {
      if (event === 'ended') await noteLength(tx, trip.id);
    });
    changes.after(({ event, schoolId }) => {
      if (event === 'ended') evaluator.evaluateSoon(schoolId);
    });
    changes.afterHelp(({ schoolId }) => evaluator.evaluateSoon(schoolId));
  }
}
