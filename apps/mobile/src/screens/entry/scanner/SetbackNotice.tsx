import { ApiFailure } from '@school-transport/api-client';
import { Notice, useLargeText } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings';
import { FailureNotice } from '../FailureNotice';
import type { CodeKind, Setback } from './use-scan';

const words = strings.entry.scanner;

interface SetbackNoticeProps {
  kind: CodeKind;
  setback: Setback;
}

export function SetbackNotice({ kind, setback }: SetbackNoticeProps): ReactElement {
  // With large text, a second line would push the viewfinder off the screen.
  const largeText = useLargeText();
  switch (setback.why) {
    case 'failed':
      if (setback.error instanceof ApiFailure) {
        return <FailureNotice error={setback.error} onRetry={setback.retry} />;
      }
      return (
        <Notice
          tone="danger"
          message={words.notStored}
          action={{ label: strings.common.tryAgain, onPress: setback.retry }}
        />
      );
    case 'otherKind':
      if (largeText) return <Notice message={words[kind].otherKind} />;
      return <Notice icon="qr" title={words[kind].otherKind} message={words[kind].otherKindHelp} />;
    case 'foreign':
      return <Notice tone="warning" icon="qr" message={words[kind].foreign} />;
    default:
      return <Notice tone="warning" icon="photo" message={words[setback.why]} />;
  }
}
