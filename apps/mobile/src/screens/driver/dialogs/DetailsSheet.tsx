import { Button, Sheet, TextField } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { NameField } from './NameField';

const words = strings.driver.details;

/** The driver's name and phone number. A blank takes either back. */
export function DetailsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [name, setName] = useState(() => tripQueue.state.getState().driverName ?? '');
  const [phone, setPhone] = useState(() => tripQueue.state.getState().driverPhone ?? '');
  const [refusedPhone, setRefusedPhone] = useState<string>();

  async function save(): Promise<void> {
    await tripQueue.setDriverName(name);
    if (await tripQueue.setDriverPhone(phone)) onClose();
    else setRefusedPhone(phone);
  }

  const submit = (): void => void save();
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={<Button label={words.submit} onPress={submit} />}
    >
      <NameField
        label={words.name}
        hint={words.nameHint}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <TextField
        label={words.phone}
        hint={words.phoneHint}
        error={phone === refusedPhone ? words.notAPhone : undefined}
        inputMode="tel"
        autoComplete="tel"
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
