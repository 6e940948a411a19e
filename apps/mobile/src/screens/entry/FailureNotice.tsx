import type { ApiFailure } from '@school-transport/api-client';
import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { failureMessage } from '../../services/failure-message';
import { strings } from '../../strings';

interface FailureNoticeProps {
  error: ApiFailure;
  onRetry: () => void;
}

/** Tells a call that got no answer from one that the server refused, which is final. */
export function FailureNotice({ error, onRetry }: FailureNoticeProps): ReactElement {
  const message = failureMessage(error);
  if (error.kind !== 'unreachable') return <Notice tone="danger" message={message} />;
  const icon = error.code ? 'warning' : 'offline';
  const retry = { label: strings.common.tryAgain, onPress: onRetry };
  return <Notice tone="warning" icon={icon} message={message} action={retry} />;
}
