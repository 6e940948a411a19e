import type { Direction, Student } from '@school-transport/types';
import { Button, EmptyState, space } from '@school-transport/ui';
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { strings } from '../../../strings';
import type { Stage } from '../stage';
import { useBoard } from '../use-board';
import { ChildRow } from './ChildRow';
import { ContainedCell, containment } from './containment';
import { StopHeader } from './StopHeader';
import { byStop, type StopSection } from './stops';
import { ListMotion } from './touch-guard';
import { useKeptPlace, type Place } from './use-kept-place';
import { useSteadyRows, type RowChoice } from './use-steady-rows';

const words = strings.driver.list;

/** A small bus is drawn at once. A full one follows, and is kept, so a fling meets no blank rows. */
const FIRST_DRAWN = 32;
const SCREENS_KEPT = 101;

interface ChildListProps extends Partial<RowChoice> {
  stage: Stage;
  direction: Direction;
}

/** Only the driver's own choices lay the rows out afresh. */
export const ChildList = memo(function ChildList({
  stage,
  direction,
  search = '',
  remainingOnly = false,
}: ChildListProps): ReactElement {
  const [tidyings, setTidyings] = useState(0);
  const place = useRef<Place>({ stage, offset: 0 });
  const choice = { stage, search, remainingOnly };

  return (
    <Rows
      key={JSON.stringify([choice, tidyings])}
      {...choice}
      direction={direction}
      place={search === '' && !remainingOnly ? place : undefined}
      onTidy={() => setTidyings(tidyings + 1)}
    />
  );
});

interface RowsProps extends RowChoice {
  direction: Direction;
  place?: RefObject<Place>;
  onTidy: () => void;
}

function Rows({ direction, place, onTidy, ...choice }: RowsProps): ReactElement {
  const { stage, search } = choice;
  const [scrollEnabled, allowScrolling] = useState(true);
  const [motion] = useState(() => new ListMotion(allowScrolling));
  const { rows, lingering } = useSteadyRows(choice);
  const list = useRef<SectionList<Student, StopSection>>(null);
  const kept = useKeptPlace(place, stage, (y) =>
    list.current?.getScrollResponder()?.scrollTo({ y, animated: false }),
  );
  const sections = useMemo(() => byStop(rows), [rows]);
  const renderRow = useCallback(
    ({ item: { id, name, classSection } }: { item: Student }) => (
      <ChildRow {...{ id, name, classSection, stage, direction, motion }} />
    ),
    [stage, direction, motion],
  );
  const renderHeader = useCallback(
    ({ section: { stopName, stopOrder } }: { section: StopSection }) => (
      <StopHeader {...{ stopName, stopOrder, stage, direction }} />
    ),
    [stage, direction],
  );
  return (
    <SectionList
      ref={list}
      testID="child-list"
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={renderHeader}
      CellRendererComponent={ContainedCell}
      stickySectionHeadersEnabled
      initialNumToRender={kept.returning ? rows.length + 2 * sections.length : FIRST_DRAWN}
      windowSize={SCREENS_KEPT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEnabled={scrollEnabled}
      scrollEventThrottle={16}
      onTouchMove={motion.pushed}
      onScrollBeginDrag={motion.pushed}
      onScrollEndDrag={motion.pushed}
      onScroll={({ nativeEvent }) => {
        motion.scrolled();
        kept.remember(nativeEvent.contentOffset.y);
      }}
      onContentSizeChange={kept.restore}
      ListEmptyComponent={<NoRows searching={search !== ''} />}
      ListFooterComponent={
        choice.remainingOnly && rows.length > 0 ? (
          <Button
            small
            variant="quiet"
            label={words.hideMarked}
            disabled={!lingering}
            onPress={onTidy}
            style={styles.tidy}
          />
        ) : null
      }
      style={styles.list}
      contentContainerStyle={[styles.content, rows.length > 0 && containment.cells]}
    />
  );
}

function NoRows({ searching }: { searching: boolean }): ReactElement {
  const noChildren = useBoard(({ board }) => board.students.length === 0);
  if (noChildren) {
    return <EmptyState icon="child" title={words.noChildren} message={words.noChildrenHelp} />;
  }
  if (searching) return <EmptyState icon="search" title={words.noMatch} />;
  return <EmptyState icon="done" tone="done" title={words.noneRemaining} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.xs },
  tidy: { marginHorizontal: space.sm, marginTop: space.xs },
});
