import { Injectable } from '@nestjs/common';
import type { Mention, MentionSearch, Mentions } from '@school-transport/types';
import { uniqBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { Database } from '../../../infra/database/database';
import { busIdsOf } from '../schools/office-schools.repository';
import { BoardChanges } from './board-changes';
import { nameRemover, partRemover } from './mentions';
import { replaceText, textsIn, FREE_TEXT_COLUMNS } from './free-text.repository';
import type { TextScope, FreeTextColumn } from './free-text.repository';

export const ALL_DAYS = '1970-01-01';

interface FoundText {
  source: FreeTextColumn;
  /** Empty unless the column is read a bus at a time. */
  busId: string;
  text: string;
}

export interface Rewording extends FoundText {
  reworded: string;
}

export interface FoundMentions {
  /** Texts that hold a whole name, which is taken out without asking. */
  certain: Rewording[];
  /** Texts that would still hold part of a name, for a clerk to judge. */
  possible: Mention[];
}

function mentionOf({ place }: FreeTextColumn, text: string): Mention {
  const id = createHash('sha256').update(`${place}\n${text}`).digest('hex').slice(0, 8);
  return { id, place, text };
}

/** Finds names in whatever people have typed, and takes them out. */
@Injectable()
export class MentionsService {
  constructor(
    private readonly database: Database,
    private readonly boards: BoardChanges,
  ) {}

  async find(scope: TextScope, names: string[], nicknames: string[] = []): Promise<FoundMentions> {
    const [withoutName, withoutParts] = [nameRemover(names), partRemover([...names, ...nicknames])];
    const texts = (names.length > 0 ? await this.texts(scope) : []).map((found) => ({
      ...found,
      reworded: found.source.namesOthers ? found.text : withoutName(found.text),
    }));
    const possible = texts
      .filter(({ reworded }) => withoutParts(reworded) !== reworded)
      .map(({ source, reworded }) => mentionOf(source, reworded));
    return {
      certain: texts.filter(({ text, reworded }) => text !== reworded),
      possible: uniqBy(possible, ({ id }) => id),
    };
  }

  /** Lists the texts that hold any part of the name, but takes it out of those in `clear`. */
  async search(schoolId: string, { name, clear = [] }: MentionSearch): Promise<Mentions> {
    const scope = { schoolId, since: ALL_DAYS, leaving: [] };
    const withoutParts = partRemover([name]);
    const found = (await this.texts(scope))
      .map((text) => ({ ...text, reworded: withoutParts(text.text) }))
      .filter(({ text, reworded }) => text !== reworded);
    const isChosen = ({ source, text }: FoundText): boolean =>
      clear.includes(mentionOf(source, text).id);
    const chosen = found.filter(isChosen);
    if (chosen.length > 0) await this.database.forgetting(() => this.reword(scope, chosen));
    const rest = found.filter((text) => !isChosen(text));
    const mentions = rest.map(({ source, text }) => mentionOf(source, text));
    return { cleared: chosen.length, mentions: uniqBy(mentions, ({ id }) => id) };
  }

  async reword(scope: TextScope, texts: Rewording[]): Promise<void> {
    const everyBus = await busIdsOf(this.database, scope.schoolId);
    for (const text of texts) {
      await this.boards.change(scope.schoolId, text.busId ? [text.busId] : everyBus, (tx) =>
        replaceText(tx, text.source, scope, text),
      );
    }
  }

  private async texts(scope: TextScope): Promise<FoundText[]> {
    const busIds = await busIdsOf(this.database, scope.schoolId);
    const found: FoundText[] = [];
    for (const source of FREE_TEXT_COLUMNS) {
      for (const busId of source.byBus ? busIds : ['']) {
        const texts = await textsIn(this.database, source, scope, busId);
        for (const text of texts) found.push({ source, busId, text });
      }
    }
    return found;
  }
}
