import { Controller, Get, Query } from '@nestjs/common';
import {
  boardQuerySchema,
  boardReplySchema,
  type BoardQuery,
  type BoardReply,
} from '@school-transport/types';
import { Who, type DriverCaller } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { BoardsService } from './boards.service';

@Controller('buses/:busId/board')
export class BoardsController {
  constructor(private readonly boards: BoardsService) {}

  @Get()
  @Endpoint({
    access: 'driver',
    summary: "Read the bus's board, or learn that it is still at the version given",
    query: boardQuerySchema,
    reply: boardReplySchema,
  })
  async read(@Who() driver: DriverCaller, @Query() { since }: BoardQuery): Promise<BoardReply> {
    return since === driver.version ? this.boards.unchanged(driver) : this.boards.read(driver);
  }
}
