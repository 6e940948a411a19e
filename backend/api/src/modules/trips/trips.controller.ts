import { Body, Controller, Param, Post } from '@nestjs/common';
import {
  actionBatchSchema,
  actionReplySchema,
  boardSchema,
  endTripSchema,
  startTripSchema,
  type ActionBatch,
  type ActionReply,
  type Board,
  type EndTrip,
  type StartTrip,
} from '@school-transport/types';
import { Bearer } from '../../common/access/caller';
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
    summary: 'Start a trip, or join the running one',
    body: startTripSchema,
    reply: boardSchema,
  })
  start(
    @Bearer() token: string,
    @Param('busId') busId: string,
    @Body() { direction }: StartTrip,
  ): Promise<Board> {
    return this.trips.start({ token, busId }, direction);
  }

  @Post(':tripId/actions')
  @Endpoint({
    access: 'driver',
    checksOwnSession: true,
    summary: 'Send marks and undos, in order; a repeat gets its first outcome',
    body: actionBatchSchema,
    reply: actionReplySchema,
  })
  act(
    @Bearer() token: string,
    @Param('busId') busId: string,
    @Param('tripId') tripId: string,
    @Body() { actions }: ActionBatch,
  ): Promise<ActionReply> {
    return this.actions.receive({ token, busId }, tripId, actions);
  }

  @Post(':tripId/end')
  @Endpoint({ access: 'driver', summary: 'End a trip', body: endTripSchema, reply: boardSchema })
  end(
    @Bearer() token: string,
    @Param('busId') busId: string,
    @Param('tripId') tripId: string,
    @Body() { busChecked }: EndTrip,
  ): Promise<Board> {
    return this.trips.end({ token, busId }, tripId, busChecked);
  }

  @Post(':tripId/cancel')
  @Endpoint({
    access: 'driver',
    summary: 'Cancel a trip that has no standing marks',
    reply: boardSchema,
  })
  cancel(
    @Bearer() token: string,
    @Param('busId') busId: string,
    @Param('tripId') tripId: string,
  ): Promise<Board> {
    return this.trips.cancel({ token, busId }, tripId);
  }
}
