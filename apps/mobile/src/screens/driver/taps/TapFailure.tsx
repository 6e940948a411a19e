import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings';
import type { Failure } from './feedback.store';

const { refusals, afterRefusal } = strings.driver;

/** Why a tap recorded nothing, with what to do about it: a sheet has the room. */
export function TapFailure({ failure }: { failure: Failure }): ReactElement {
  if (failure.outcome === 'not_stored')
    return <Notice tone="danger" message={strings.driver.notStored} />;
  const [refusal, advice] = [refusals[failure.reason], afterRefusal[failure.reason]];
  return <Notice tone="danger" title={advice && refusal} message={advice ?? refusal} />;
}
