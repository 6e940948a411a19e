import { Body, Controller, Param, Post } from '@nestjs/common';
import {
  correctRideSchema,
  matchGuestSchema,
  reopeningSchema,
  resolutionSchema,
  type CorrectRide,
  type MatchGuest,
  type Reopening,
  type Resolution,
} from '@school-transport/types';
import { Who, type TransporterCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { CorrectionsService } from './corrections.service';

@Controller('buses/:busId')
export class CorrectionsController {
  constructor(private readonly corrections: CorrectionsService) {}

  @Post('resolutions')
  @Endpoint({
    access: 'transporter',
    summary: 'Resolve a flag, as a whole or for some of its children, with what happened',
    body: resolutionSchema,
  })
  resolve(
    @Who() caller: TransporterCaller,
    @Param('busId') busId: string,
    @Body() request: Resolution,
  ): Promise<void> {
    return this.corrections.resolve({ caller, busId }, request);
  }

  @Post('reopenings')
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

  @Post('corrections')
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

  @Post('guest-matches')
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
}
