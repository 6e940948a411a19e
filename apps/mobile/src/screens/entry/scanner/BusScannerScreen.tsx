import type { DriverSession } from '@school-transport/types';
import { ConfirmDialog } from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { api } from '../../../services/api';
import { deviceId } from '../../../services/device-id';
import { declineBus, enterDriverMode, useSession } from '../../../store/session.store';
import { strings } from '../../../strings';
import { Scanner } from './Scanner';

const words = strings.entry.scanner.otherSchool;

interface Question {
  message: string;
  answer: (goOn: boolean) => void;
}

export function BusScannerScreen({ navigation }: ScreenProps<'BusScanner'>): ReactElement {
  const chosen = useSession((session) => session.school);
  const [question, setQuestion] = useState<Question | null>(null);
  // Leaving with the question open is a no.
  useEffect(() => () => question?.answer(false), [question]);

  async function isWanted({ board: { bus, school } }: DriverSession): Promise<boolean> {
    if (!navigation.isFocused()) return false;
    if (!chosen || chosen.id === school.id) return true;
    const message = words.message(bus.number, school.name, chosen.name);
    const goOn = await new Promise<boolean>((answer) => setQuestion({ message, answer }));
    setQuestion(null);
    return goOn;
  }

  async function redeem(qr: string): Promise<void> {
    const session = await api.driver.openSession({ qr, deviceId: await deviceId() });
    if (await isWanted(session)) await enterDriverMode(session);
    else declineBus(session);
  }

  return (
    <>
      <Scanner kind="driver" redeem={redeem} waitingOnUser={question !== null} />
      {question && (
        <ConfirmDialog
          title={words.title}
          message={question.message}
          confirm={{ label: words.confirm, onPress: () => question.answer(true) }}
          cancel={{ label: words.decline, onPress: () => question.answer(false) }}
        />
      )}
    </>
  );
}
