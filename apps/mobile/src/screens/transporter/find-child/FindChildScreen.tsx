import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/use-now';
import { strings } from '../../../strings/english';
import { ChildSearch } from './ChildSearch';
import { FoundChildRow } from './FoundChildRow';

const words = strings.transporter.findChild;

export function FindChildScreen(): ReactElement {
  const now = useNow();
  return (
    <ChildSearch
      title={words.title}
      prompt={words.prompt}
      renderChild={(child) => <FoundChildRow child={child} now={now} />}
    />
  );
}
