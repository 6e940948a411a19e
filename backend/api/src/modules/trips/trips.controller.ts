import { Body, Controller, Param, Post } from '@nestjs/common';
import {
  actionBatchSchema,
  actionReplySchema,
  boardSchema,
  endTripSchema,
  startTripSchema,
  tripMomentSchema,
  type ActionBatch,
  type ActionReply,
  type Board,
  type EndTrip,
  type StartTrip,
  type TripMoment,
} from '@school-transport/types';
import { Who, type DriverCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { ActionsService } from './actions.service';
import { TripsService } from './trips.service';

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
    @Body() { actions }: ActionBatch,
  ): Promise<ActionReply> {
    return this.actions.receive(driver, tripId, actions);
  }

  @Post(':tripId/end')
  @Endpoint({ access: 'driver', summary: 'End a trip', body: endTripSchema, reply: boardSchema })
  end(
    @Who() driver: DriverCaller,
    @Param('tripId') tripId: string,
    @Body() request: EndTrip,
  ): Promise<Board> {
    return this.trips.end(driver, tripId, request);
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
    return this.trips.cancel(driver, tripId, request);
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
    return this.trips.resume(driver, tripId, request);
  }
}
