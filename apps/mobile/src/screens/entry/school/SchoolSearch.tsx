import { useSchoolSearch } from '@school-transport/api-client';
import { SEARCH_MIN_LENGTH, type School } from '@school-transport/types';
import {
  Caption,
  Column,
  EmptyState,
  Notice,
  SearchField,
  SkeletonList,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useDebounced } from '../../../hooks/use-debounced';
import { strings } from '../../../strings';
import { FailureNotice } from '../FailureNotice';
import { SlowNote } from '../SlowNote';
import { SchoolList } from './SchoolList';

const TYPING_PAUSE_MS = 250;
const words = strings.entry.school;

interface MatchesProps {
  typed: string;
  onChoose: (school: School) => void;
  /** For a search that shares its screen: a short list, and no keyboard until asked for. */
  compact?: boolean;
}

interface SchoolSearchProps extends MatchesProps {
  onType: (text: string) => void;
}

export function SchoolSearch({ onType, ...matches }: SchoolSearchProps): ReactElement {
  const { typed, compact } = matches;
  return (
    <Column>
      <SearchField
        label={words.search}
        clearLabel={strings.common.clear}
        value={typed}
        onChangeText={onType}
        autoFocus={!compact}
      />
      {typed.trim().length >= SEARCH_MIN_LENGTH ? <Matches {...matches} /> : <Hint {...matches} />}
    </Column>
  );
}

function Hint({ typed, compact }: MatchesProps): ReactElement | null {
  if (!compact)
    return <EmptyState icon="school" title={words.find} message={words.hint(SEARCH_MIN_LENGTH)} />;
  if (typed === '') return null;
  return <Caption>{words.hint(SEARCH_MIN_LENGTH)}</Caption>;
}

function Matches({ typed, ...list }: MatchesProps): ReactElement {
  const asked = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const { data: schools, error, refetch } = useSchoolSearch(asked);
  if (schools?.length) return <SchoolList schools={schools} {...list} />;
  if (schools) {
    const title = words.noMatch(asked);
    return <Notice tone="neutral" icon="search" title={title} message={words.noMatchHelp} />;
  }
  if (error) return <FailureNotice error={error} onRetry={() => void refetch()} />;
  return (
    <>
      <SkeletonList label={words.searching} rows={list.compact ? 1 : 3} />
      <SlowNote waiting />
    </>
  );
}
