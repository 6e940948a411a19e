import { useNavigation } from '@react-navigation/native';
import type { Today } from '@school-transport/types';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { FlagCard } from '../flags/FlagCard';
import { LEVELS } from '../flags/levels';
import type { Calendar } from '../shared/calendar';

const words = strings.transporter.flags;

/** More would bury whatever comes after them. */
const MOST_SHOWN = 5;

interface TodayFlagsProps {
  today: Today;
  /** Act now, or else the levels below it. */
  urgent: boolean;
  calendar: Calendar;
  readOnly: boolean;
}

/** Today's first flags, in the server's order, and the way to the rest. */
export function TodayFlags({ today, urgent, ...shared }: TodayFlagsProps): ReactElement {
  const navigation = useNavigation();
  const schoolId = today.school.id;
  // A level that this app does not know goes with Act now.
  const belongs = (level: string): boolean =>
    urgent !== (level === 'check' || level === 'paperwork');
  const shown = today.flags.filter(({ level }) => belongs(level)).slice(0, MOST_SHOWN);
  const cutShort = LEVELS.filter(belongs).filter(
    (level) => today.levels[level] > shown.filter((flag) => flag.level === level).length,
  );
  return (
    <>
      {shown.map((flag) => (
        <FlagCard key={flag.id} flag={flag} schoolId={schoolId} {...shared} />
      ))}
      {cutShort.map((level) => (
        <Button
          key={level}
          variant="secondary"
          label={words.showAll(words.levels[level], today.levels[level])}
          onPress={() => navigation.navigate('Flags', { schoolId, level })}
        />
      ))}
    </>
  );
}
