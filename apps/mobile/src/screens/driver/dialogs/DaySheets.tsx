import { Button, CheckRow, Column, Sheet, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { dayName } from '../../../services/school-time';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';

const words = strings.driver.day;

interface SheetProps {
  onClose: () => void;
}

interface DaySheetProps extends SheetProps {
  title: string;
  help: string;
  days: readonly string[];
  onAnswer: (day: string) => void;
}

/** It may open while the driver is tapping rows, so it takes two taps: choose, then confirm. */
function DaySheet({ title, help, days, onAnswer, onClose }: DaySheetProps): ReactElement {
  const [chosen, setChosen] = useState<string>();
  const answer = (): void => void (chosen && onAnswer(chosen));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={words.confirm} disabled={!chosen} onPress={answer} />}
    >
      <Text ink="quiet">{help}</Text>
      <Column role="radiogroup" aria-label={title}>
        {days.map((day) => (
          <CheckRow
            key={day}
            radio
            label={dayName(day)}
            checked={day === chosen}
            onChange={() => setChosen(day)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

export function TodaySheet({ onClose }: SheetProps): ReactElement {
  const days = useBoard(({ view }) => view.possibleDays);
  const onAnswer = (day: string): void => void tripQueue.setToday(day).then(onClose);
  return <DaySheet title={words.today} help={words.todayHelp} {...{ days, onAnswer, onClose }} />;
}

/** One answer may lead to the same question of the next trip. */
export function TripDaySheet({ onClose }: SheetProps): ReactElement | null {
  const question = useBoard(({ view }) => view.dayQuestion);
  if (!question) return null;
  return (
    <DaySheet
      key={JSON.stringify(question)}
      title={words.trip}
      help={words.tripHelp[question.direction]}
      days={question.days}
      onAnswer={(day) => void tripQueue.answerDay(day)}
      onClose={onClose}
    />
  );
}
