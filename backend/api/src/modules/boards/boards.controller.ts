import { Controller, Get, Param } from '@nestjs/common';
import { boardSchema, type Board } from '@school-transport/types';
import { Bearer } from '../../common/access/caller';
import { Endpoint } from '../../common/access/endpoint';
import { BoardsService } from './boards.service';

@Controller('buses/:busId/board')
export class BoardsController {
  constructor(private readonly boards: BoardsService) {}

  @Get()
  @Endpoint({
    access: 'driver',
    checksOwnSession: true,
    summary: "Read the bus's board",
    reply: boardSchema,
  })
  read(@Bearer() token: string, @Param('busId') busId: string): Promise<Board> {
    return this.boards.read(token, busId);
  }
}
