import { Body, Controller, Param, Post } from '@nestjs/common';
import { isRestoredSince } from '@school-transport/rules';
import {
  actionBatchSchema,
  actionReplySchema,
  boardSchema,
  endTripSchema,
  startTripSchema,
  switchTripSchema,
  tripMomentSchema,
  type ActionBatch,
  type ActionReply,
  type Board,
  type EndTrip,
  type StartTrip,
  type SwitchTrip,
  type TripMoment,
  type TripWrite,
} from '@school-transport/types';
import { Who, type DriverCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { ApiError } from '../../common/api-error';
import { ActionsService } from './actions.service';
import { TripsService, type TripRequest } from './trips.service';

/** A tap builds on those before it, so the phone must first send again any that a restore took. */
function refuseIfRestored({ version }: DriverCaller, { seenVersion }: TripWrite): void {
  if (isRestoredSince(seenVersion, version)) throw new ApiError('server_restored');
}

@Controller('buses/:busId/trips')
export class TripsController {
  constructor(
    private readonly trips: TripsService,
    private readonly actions: ActionsService,
  ) {}

  @Post()
  @Endpoint({
    access: 'driver',
    summary: "Start a trip, or join the bus's trip for that date and direction",
    body: startTripSchema,
    reply: boardSchema,
  })
  start(@Who() driver: DriverCaller, @Body() request: StartTrip): Promise<Board> {
    refuseIfRestored(driver, request);
    return this.trips.start(driver, request);
  }

  @Post(':tripId/actions')
  @Endpoint({
    access: 'driver',
    summary:
      'Send marks, explanations, guests and undos, in order; a repeat gets its first outcome',
    body: actionBatchSchema,
    reply: actionReplySchema,
  })
  act(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: ActionBatch,
  ): Promise<ActionReply> {
    refuseIfRestored(driver, request);
    return this.actions.receive(driver, tripId, request);
  }

  @Post(':tripId/end')
  @Endpoint({ access: 'driver', summary: 'End a trip', body: endTripSchema, reply: boardSchema })
  end(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: EndTrip,
  ): Promise<Board> {
    return this.perform(driver, tripId, { ...request, type: 'end' });
  }

  @Post(':tripId/cancel')
  @Endpoint({
    access: 'driver',
    summary: 'Cancel a trip that has no standing marks',
    body: tripMomentSchema,
    reply: boardSchema,
  })
  cancel(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: TripMoment,
  ): Promise<Board> {
    return this.perform(driver, tripId, { ...request, type: 'cancel' });
  }

  @Post(':tripId/resume')
  @Endpoint({
    access: 'driver',
    summary: "Undo a trip's End, within 30 minutes and before another starts",
    body: tripMomentSchema,
    reply: boardSchema,
  })
  resume(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: TripMoment,
  ): Promise<Board> {
    return this.perform(driver, tripId, { ...request, type: 'resume' });
  }

  @Post(':tripId/switch')
  @Endpoint({
    access: 'driver',
    summary: 'Give a trip the other direction, with the same boardings',
    body: switchTripSchema,
    reply: boardSchema,
  })
  switchDirection(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: SwitchTrip,
  ): Promise<Board> {
    return this.perform(driver, tripId, { ...request, type: 'switch' });
  }

  @Post(':tripId/still-driving')
  @Endpoint({
    access: 'driver',
    summary: 'Say that a long trip is still running, so that it is not yet overdue',
    body: tripMomentSchema,
    reply: boardSchema,
  })
  stillDriving(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: TripMoment,
  ): Promise<Board> {
    return this.perform(driver, tripId, { ...request, type: 'still_driving' });
  }

  private perform(
    driver: DriverCaller,
    tripId: string,
    request: TripRequest & TripWrite,
  ): Promise<Board> {
    refuseIfRestored(driver, request);
    return this.trips.perform(driver, tripId, request);
  }
}
