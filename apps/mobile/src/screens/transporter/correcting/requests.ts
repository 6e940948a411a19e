import { ApiFailure } from '@school-transport/api-client';
import type { Correction } from '@school-transport/types';
import { useState } from 'react';
import { failureMessage } from '../../../services/failure-message';
import { newId } from '../../../services/ids';
import { strings } from '../../../strings/english';

interface RequestIds {
  /** The same request keeps its id, so a second try has no second effect. A changed one gets its own. */
  withId: <Body extends object>(body: Body) => Body & { id: string };
  /** Whether the last request is among these, and so was saved even if its reply was lost. */
  isAmong: (corrections: Correction[] | undefined) => boolean;
}

export function useRequestIds(): RequestIds {
  const [last, setLast] = useState<{ id: string; text: string }>();
  return {
    withId(body) {
      const text = JSON.stringify(body);
      const id = last?.text === text ? last.id : newId();
      setLast({ id, text });
      return { ...body, id };
    },
    isAmong: (corrections) => corrections?.some(({ id }) => id === last?.id) ?? false,
  };
}

export function unsavedMessage(error: unknown): string {
  const message = failureMessage(error);
  const inDoubt = error instanceof ApiFailure && error.leavesDoubt;
  return inDoubt ? `${message} ${strings.transporter.correcting.maybeSaved}` : message;
}
