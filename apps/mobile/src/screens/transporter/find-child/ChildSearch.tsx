import type { FoundChild } from '@school-transport/types';
import { EmptyState, Notice, Screen, SearchField } from '@school-transport/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useBack } from '../../../hooks/use-back';
import { strings } from '../../../strings/english';
import { useNameSearch } from '../live/live-queries';
import { CardGrid } from '../shared/CardGrid';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { shownData } from '../shared/query-state';

const words = strings.transporter.findChild;

interface ChildSearchProps {
  title: string;
  subtitle?: string;
  /** What the screen says before anything is typed. */
  prompt: string;
  typedAtFirst?: string;
  offered?: (child: FoundChild) => boolean;
  renderChild: (child: FoundChild) => ReactElement;
  children?: ReactNode;
}

/** A screen that finds children by name. */
export function ChildSearch({
  prompt,
  typedAtFirst = '',
  offered = () => true,
  renderChild,
  children,
  ...titles
}: ChildSearchProps): ReactElement {
  const [typed, setTyped] = useState(typedAtFirst);
  const query = useNameSearch(typed);
  const found = shownData(query);

  function whyEmpty(): ReactElement {
    if (!query.isEnabled)
      return <EmptyState icon="child" title={prompt} message={words.promptHelp} />;
    if (!found) return <NotLoaded error={query.error} onRetry={query.refetch} />;
    return <EmptyState icon="search" tone="neutral" title={words.none} message={words.noneHelp} />;
  }

  return (
    <Screen
      wide
      scroll={false}
      {...titles}
      back={useBack()}
      pinned={
        <>
          <SearchField
            autoFocus={!typedAtFirst}
            label={words.field}
            clearLabel={strings.common.clear}
            value={typed}
            onChangeText={setTyped}
          />
          <Freshness query={query} />
        </>
      }
    >
      <CardGrid
        data={found?.children.filter(offered)}
        renderCard={renderChild}
        ListHeaderComponent={found?.more ? <Notice message={words.more} /> : null}
        ListEmptyComponent={whyEmpty()}
      />
      {children}
    </Screen>
  );
}
