import { useNavigation } from '@react-navigation/native';
import type { Flag, FlaggedChild } from '@school-transport/types';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { ChangeButton } from '../correcting/ChangeButton';
import { ButtonPair, inPair } from '../shared/ButtonPair';
import type { Calendar } from '../shared/calendar';
import { CallButton } from '../shared/CallButton';
import { Captions } from '../shared/Captions';
import { childOf } from './FlagSummary';

const { flags: words, correcting } = strings.transporter;

export interface FlagProps {
  flag: Flag;
  schoolId: string;
  calendar: Calendar;
  readOnly: boolean;
  /** The answers are on this screen, so no button leads to them. */
  answering?: boolean;
}

/** The calls, the usual answer where a flag has one, "I'm on it", and the way to the other answers. */
export function FlagActions(props: FlagProps): ReactElement {
  const { flag, schoolId, readOnly, answering } = props;
  const navigation = useNavigation();
  const { id: flagId, busId } = flag;
  const child = childOf(flag);
  const atRisk = flag.level !== 'paperwork';
  return (
    <>
      {atRisk && <CallButton phone={flag.driverPhone} label={words.callDriver} />}
      {atRisk && !flag.driverPhone && <Captions lines={[words.noDriverPhone]} />}
      {atRisk && <CallButton phone={child?.guardianPhone} label={words.callGuardian} />}
      <ButtonPair>
        {flag.kind === 'guest_unmatched' && child && <MatchButtons {...props} guest={child} />}
        {flag.findings.includes('counted') && (
          <ChangeButton
            label={words.countLate}
            done={words.counted}
            disabled={readOnly}
            send={(today, id) => today.resolve(busId, { id, flagId, finding: 'counted' })}
          />
        )}
        {atRisk && !flag.acknowledged && (
          <ChangeButton
            label={words.onIt}
            variant={flag.level === 'check' ? 'secondary' : 'primary'}
            disabled={readOnly}
            send={(today) => today.acknowledge(schoolId, flagId)}
          />
        )}
        {!answering && flag.findings.length > 0 && (
          <Button
            small
            variant="secondary"
            label={words.answer}
            disabled={readOnly}
            onPress={() => navigation.navigate('Flag', { schoolId, flagId })}
            style={inPair}
          />
        )}
      </ButtonPair>
    </>
  );
}

function MatchButtons({
  flag: { busId, tripId },
  guest: { id: guestId, name, suggestedMatch: match },
  schoolId,
  readOnly,
}: FlagProps & { guest: FlaggedChild }): ReactElement | null {
  const navigation = useNavigation();
  if (!tripId) return null;
  return (
    <>
      {match && (
        <ChangeButton
          key={match.id}
          label={words.matchTo(match.name, match.classSection)}
          done={correcting.saved}
          disabled={readOnly}
          send={(today, id) => today.matchGuest(busId, { id, tripId, guestId, childId: match.id })}
        />
      )}
      <Button
        small
        variant={match ? 'secondary' : 'primary'}
        label={match ? words.matchAnother : words.match(name)}
        disabled={readOnly}
        onPress={() =>
          navigation.navigate('MatchGuest', { schoolId, busId, tripId, guestId, name })
        }
        style={inPair}
      />
    </>
  );
}
