import { MAX_NAME_LENGTH, rawText } from '@school-transport/types';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useServerForm } from '../../../forms/use-server-form';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';
import { NameSheet } from './NameSheet';

const words = strings.driver.driverName;

/** A blank name is how the driver takes it back. */
const driverNameSchema = z.object({ name: rawText(MAX_NAME_LENGTH).trim() });

export function DriverNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const known = useBoard(({ driverName }) => driverName);
  const form = useServerForm({
    schema: driverNameSchema,
    defaultValues: { name: known ?? '' },
    send: ({ name }) => tripQueue.setDriverName(name).then(onClose),
  });
  return <NameSheet form={form} words={words} hint={words.hint} onClose={onClose} />;
}
