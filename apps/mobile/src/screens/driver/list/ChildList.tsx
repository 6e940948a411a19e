import type { Direction } from '@school-transport/types';
import { Button, space } from '@school-transport/ui';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { strings } from '../../../strings';
import type { Step } from '../step';
import { ListMotion } from '../touch/press';
import { renderScroll } from '../touch/shared-scroll';
import { ChildRow } from './ChildRow';
import { GroupHeader } from './GroupHeader';
import { linesOf, type Line } from './lines';
import { AddTypedGuest, NoRows } from './NoRows';
import { useKeptPlace, type KeptPlace } from './use-kept-place';
import { useSteadyRows, type RowChoice } from './use-steady-rows';

const words = strings.driver.list;

/** Rows are kept ready for twice this many points beyond the screen, so a fling meets no blank. */
const DRAWN_AHEAD = 640;

interface ChildListProps extends Partial<RowChoice> {
  step: Step;
  direction: Direction;
  /** Room under the last row, for whatever may lie over the list's foot. */
  clearance?: number;
}

/** The rows are ordered again only when the driver changes the step, the search or a filter. */
export const ChildList = memo(function ChildList({
  step,
  direction,
  search = '',
  remainingOnly = false,
  alphabetical = false,
  clearance = 0,
}: ChildListProps): ReactElement {
  const [timesTidied, setTimesTidied] = useState(0);
  const place = useRef<KeptPlace>(null);
  const choice = { step, search, remainingOnly, alphabetical };
  return (
    <Rows
      key={JSON.stringify([choice, timesTidied])}
      {...{ ...choice, direction, clearance }}
      place={search === '' && !remainingOnly ? place : undefined}
      onTidy={() => setTimesTidied(timesTidied + 1)}
    />
  );
});

interface RowsProps extends RowChoice {
  direction: Direction;
  clearance: number;
  place?: RefObject<KeptPlace | null>;
  onTidy: () => void;
}

const keyOf = ({ key }: Line): string => key;
const typeOf = ({ type }: Line): string => type;

function Rows({ direction, clearance, place, onTidy, ...choice }: RowsProps): ReactElement {
  const { step, search, remainingOnly, alphabetical } = choice;
  const [motion] = useState(() => new ListMotion());
  const { seats, untidy } = useSteadyRows(choice);
  const typed = search.trim();
  const ungrouped = alphabetical || typed !== '';
  const lines = useMemo(() => linesOf(seats, ungrouped), [seats, ungrouped]);
  const headers = useMemo(
    () => lines.flatMap(({ type }, index) => (type === 'header' ? [index] : [])),
    [lines],
  );
  const list = useRef<FlashListRef<Line>>(null);
  const { opening, remember } = useKeptPlace(place, `${step}/${alphabetical}`, list, lines);
  const renderLine = useCallback(
    ({ item, target }: ListRenderItemInfo<Line>) =>
      item.type === 'child' ? (
        <ChildRow
          student={item.student}
          underStop={item.underStop}
          list={motion}
          {...{ step, direction }}
        />
      ) : (
        <GroupHeader
          group={item.group}
          seatedIds={item.seatedIds}
          copy={target === 'StickyHeader'}
          {...{ step, direction }}
        />
      ),
    [step, direction, motion],
  );
  if (lines.length === 0) return <NoRows typed={typed} />;
  return (
    <FlashList
      ref={list}
      testID="child-list"
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      CellRendererComponent={Cell}
      stickyHeaderIndices={headers}
      drawDistance={DRAWN_AHEAD}
      {...opening}
      keyboardShouldPersistTaps="always"
      keyboardDismissMode="on-drag"
      renderScrollComponent={renderScroll}
      scrollEventThrottle={16}
      onTouchMove={motion.pushed}
      onScrollBeginDrag={motion.grabbed}
      onScrollEndDrag={motion.pushed}
      onScroll={() => {
        motion.scrolled();
        remember();
      }}
      ListFooterComponent={
        <View style={[styles.foot, { paddingBottom: clearance }]}>
          {typed !== '' && <AddTypedGuest typed={typed} />}
          {(remainingOnly || untidy) && (
            <Button
              small
              variant="quiet"
              label={remainingOnly ? words.hideMarked : words.tidy}
              disabled={!untidy}
              onPress={onTidy}
            />
          )}
        </View>
      }
    />
  );
}

function Cell({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, styles.cell]} {...rest} />;
}

const styles = StyleSheet.create({
  // A phone lays out and draws only the row that changed. A browser must be told that it may.
  cell: Platform.OS === 'web' ? ({ contain: 'content' } as ViewStyle) : {},
  foot: { paddingTop: space.xs, paddingHorizontal: space.sm },
});
