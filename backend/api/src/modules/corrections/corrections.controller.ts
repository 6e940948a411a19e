import { Body, Controller, Param, Post } from '@nestjs/common';
import {
  closePaperworkSchema,
  correctRideSchema,
  matchGuestSchema,
  noBusesSchema,
  reopeningSchema,
  resolutionSchema,
  voidTripSchema,
  type ClosePaperwork,
  type CorrectRide,
  type MatchGuest,
  type NoBuses,
  type Reopening,
  type Resolution,
  type VoidTrip,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { CorrectionsService } from './corrections.service';

@Controller()
export class CorrectionsController {
  constructor(private readonly corrections: CorrectionsService) {}

  @Post('buses/:busId/resolutions')
  @Endpoint({
    access: 'transporter',
    summary: 'Answer a flag with what happened',
    body: resolutionSchema,
  })
  resolve(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: Resolution,
  ): Promise<void> {
    return this.corrections.resolve({ caller, busId }, request);
  }

  @Post('buses/:busId/reopenings')
  @Endpoint({
    access: 'transporter',
    summary: 'Take back the resolution of a whole flag, keeping it on record',
    body: reopeningSchema,
  })
  reopen(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: Reopening,
  ): Promise<void> {
    return this.corrections.reopen({ caller, busId }, request);
  }

  @Post('buses/:busId/corrections')
  @Endpoint({
    access: 'transporter',
    summary: "Correct a child's record of one run, keeping the original",
    body: correctRideSchema,
  })
  correct(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: CorrectRide,
  ): Promise<void> {
    return this.corrections.correct({ caller, busId }, request);
  }

  @Post('buses/:busId/guest-matches')
  @Endpoint({
    access: 'transporter',
    summary: 'Say which child of the school a guest is, or take that back',
    body: matchGuestSchema,
  })
  match(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: MatchGuest,
  ): Promise<void> {
    return this.corrections.match({ caller, busId }, request);
  }

  @Post('buses/:busId/voidings')
  @Endpoint({
    access: 'transporter',
    summary: 'Void a trip that was started by mistake, keeping its taps',
    body: voidTripSchema,
  })
  voidTrip(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: VoidTrip,
  ): Promise<void> {
    return this.corrections.voidTrip({ caller, busId }, request);
  }

  @Post('schools/:schoolId/paperwork/close')
  @Endpoint({
    access: 'transporter',
    summary: 'Close the Paperwork flags together, as "Not followed up"',
    body: closePaperworkSchema,
  })
  closePaperwork(
    @Who() caller: TransporterCaller,
    @Param('schoolId') schoolId: string,
    @Body() request: ClosePaperwork,
  ): Promise<void> {
    return this.corrections.closePaperwork(caller, schoolId, request);
  }

  @Post('schools/:schoolId/no-buses')
  @Endpoint({
    access: 'transporter',
    summary: 'Say that no bus runs today',
    body: noBusesSchema,
  })
  noBuses(
    @Who() caller: TransporterCaller,
    @Param('schoolId') schoolId: string,
    @Body() request: NoBuses,
  ): Promise<void> {
    return this.corrections.noBuses(caller, schoolId, request);
  }
}
