import { useMoveChildren } from '@school-transport/api-client';
import {
  directionSchema,
  type Direction,
  type MoveOptions,
  type MoveRun,
} from '@school-transport/types';
import {
  Button,
  Card,
  CheckRow,
  Column,
  ListRow,
  Notice,
  Screen,
  Segments,
  Sheet,
  Text,
} from '@school-transport/ui';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { SubmitFooter } from '../../../forms/SubmitFooter';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { unsavedMessage, useRequestIds } from '../correcting/requests';
import { Heading } from '../shared/Heading';

const words = strings.plans.breakdown;
const { busName, direction: directionWords } = strings.common;

export interface Moved {
  bus: MoveRun['buses'][number];
  warnings: string[];
}

interface MoveFormProps {
  busId: string;
  /** With at least one run. */
  options: MoveOptions;
  titles: Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'back'>;
  onMoved: (moved: Moved) => void;
  onStale: () => void;
}

export function MoveForm({
  busId,
  options,
  titles,
  onMoved,
  onStale,
}: MoveFormProps): ReactElement {
  const { runs, today: date } = options;
  const [direction, setDirection] = useState<Direction>((runs[0] as MoveRun).direction);
  const [toBusId, setToBusId] = useState<string>();
  const [stayingIds, setStayingIds] = useState<string[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const { mutate, isPending } = useMoveChildren(busId);
  const { withId } = useRequestIds();

  // If the chosen run is over by now, nobody is listed: the other is never picked for the user.
  const { children = [], buses = [] } = runs.find((run) => run.direction === direction) ?? {};
  const everyone = children.map(({ id }) => id);
  const childIds = everyone.filter((id) => !stayingIds.includes(id));
  const bus = buses.find(({ id }) => id === toBusId);
  const over = bus ? childIds.length - bus.freeSeats : 0;

  function submit(): void {
    if (childIds.length === 0) return setRefusal(words.chooseChild);
    if (!bus) return setRefusal(words.chooseBus);
    mutate(withId({ date, direction, toBusId: bus.id, childIds }), {
      onSuccess: ({ warnings }) => onMoved({ bus, warnings }),
      onError(error) {
        setRefusal(unsavedMessage(error));
        if (error.kind === 'refused') onStale();
      },
    });
  }

  return (
    <Screen
      {...titles}
      footer={
        <>
          {bus && over > 0 && (
            <Notice tone="warning" message={words.overCapacity(busName(bus.number), over)} />
          )}
          <SubmitFooter
            form={{ submit, busy: isPending, refusal }}
            label={words.move(childIds.length)}
          />
        </>
      }
    >
      {runs.some((run) => run.direction !== direction) && (
        <Segments
          label={words.run}
          value={direction}
          options={directionSchema.options.map((value) => ({
            value,
            label: directionWords[value],
          }))}
          onChange={setDirection}
        />
      )}
      <Card flush>
        <ListRow
          icon="child"
          title={words.chosen(childIds.length, children.length)}
          subtitle={dotted(directionWords[direction], words.choose)}
          onPress={() => setChoosing(true)}
        />
      </Card>
      <Column role="radiogroup" aria-label={words.toBus}>
        <Heading>{words.toBus}</Heading>
        {children.length > 0 && buses.length === 0 && <Text ink="quiet">{words.noBus}</Text>}
        {buses.map(({ id, number, routeName, state, freeSeats }) => (
          <CheckRow
            radio
            key={id}
            label={`${dotted(busName(number), routeName)}\n${dotted(words.freeSeats(freeSeats), words.state[state])}`}
            checked={id === toBusId}
            onChange={() => {
              setToBusId(id);
              setRefusal(undefined);
            }}
          />
        ))}
      </Column>
      {isChoosing && (
        <Sheet
          title={words.choose}
          onClose={() => setChoosing(false)}
          footer={<Button label={words.done} onPress={() => setChoosing(false)} />}
        >
          <CheckRow
            label={words.all}
            checked={childIds.length === everyone.length}
            onChange={(all) => setStayingIds(all ? [] : everyone)}
          />
          {children.map(({ id, name, classSection, stopName, isAboard }) => (
            <CheckRow
              key={id}
              label={`${name}\n${dotted(classSection, stopName, isAboard && words.aboard)}`}
              checked={childIds.includes(id)}
              onChange={(moves) =>
                setStayingIds(moves ? stayingIds.filter((it) => it !== id) : [...stayingIds, id])
              }
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
