import { hasCode } from '@school-transport/api-client';
import {
  MAX_ROSTER_FILE_BYTES,
  type ImportAnswers,
  type ImportReport,
} from '@school-transport/types';
import { useEffect, useState } from 'react';
import type { Understood } from '../../services/roster.worker';
import { requestBody, RosterReader } from '../../services/roster-reader';
import { useDesk } from '../../services/school';
import { importing } from '../../strings/import';

/** What is known of a file so far. */
interface Outcome {
  /** Absent once there is nothing more to wait for. */
  step?: 'opening' | 'reading' | 'comparing';
  understood?: Understood;
  report?: ImportReport;
  error?: unknown;
  /** The roster changed after the last preview, which this one replaces. */
  outdated?: boolean;
}

export type Allowances = Record<'allowRemovals' | 'allowRenames', boolean>;

export interface FileImport extends Outcome {
  /** Reads the file again with these answers too. */
  answer(more: ImportAnswers): void;
  confirm(allowances: Allowances): Promise<void>;
}

/** Takes one file from its bytes to a preview, by way of any questions. */
export function useImport(file: File, onImported: (report: ImportReport) => void): FileImport {
  const { calls } = useDesk();
  const [reader, setReader] = useState<RosterReader>();
  const [round, setRound] = useState<{ answers: ImportAnswers; outdated?: boolean }>({
    answers: {},
  });
  const [outcome, setOutcome] = useState<Outcome>({ step: 'opening' });

  useEffect(() => {
    const started = new RosterReader();
    setReader(started);
    return () => started.stop();
  }, []);

  useEffect(() => {
    if (!reader) return;
    const { answers, outdated } = round;
    let understood: Understood | undefined;
    async function preview(source: RosterReader): Promise<ImportReport | undefined> {
      if (file.size > MAX_ROSTER_FILE_BYTES) throw new Error(importing.tooLarge);
      const setup = await calls.importSetup();
      understood = await source.read({ file, setup, answers }, () =>
        setOutcome({ step: 'reading' }),
      );
      if (understood.state !== 'ready') return undefined;
      setOutcome({ step: 'comparing' });
      return calls.importRoster(requestBody(understood, { dryRun: true }));
    }
    preview(reader).then(
      (report) => setOutcome({ understood, report, outdated }),
      (error: unknown) => setOutcome({ understood, error }),
    );
  }, [reader, round, file, calls]);

  function readAgain(more: ImportAnswers, outdated?: boolean): void {
    // Nothing that could start another round is shown during a step.
    setOutcome({ step: 'opening' });
    setRound({ answers: { ...round.answers, ...more }, outdated });
  }

  async function confirm(allowances: Allowances): Promise<void> {
    const { understood, report } = outcome;
    if (understood?.state !== 'ready' || !report) return;
    try {
      onImported(
        await calls.importRoster(
          requestBody(understood, { ...allowances, revision: report.revision }),
        ),
      );
    } catch (error) {
      if (!hasCode(error, 'changed_meanwhile')) throw error;
      readAgain({}, true);
    }
  }

  return { ...outcome, answer: (more) => readAgain(more), confirm };
}
