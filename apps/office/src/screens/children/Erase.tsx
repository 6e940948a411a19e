import { eraseSchema, type Mention } from '@school-transport/types';
import { Notice, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { askFirst, inform } from '../../components/actions';
import { CheckField, Field } from '../../components/fields';
import { Form } from '../../components/Form';
import type { SchoolCalls } from '../../services/office.api';
import { useDesk } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { children as words } from '../../strings/children';

/** Texts that hold only part of the name may be about someone else, so the clerk judges each. */
function Mentions({ name, mentions }: { name: string; mentions: Mention[] }): ReactElement {
  const { calls } = useDesk();
  async function send({ chosen }: { chosen: boolean[] }): Promise<void> {
    const clear = mentions.filter((_, index) => chosen[index]).map(({ id }) => id);
    if (clear.length > 0) await calls.mentions({ name, clear });
  }
  return (
    <Form
      defaults={{ chosen: mentions.map(() => false) }}
      send={send}
      submitLabel={words.clearMentions}
    >
      <Text>{words.mentions}</Text>
      {mentions.map(({ id, place, text }, index) => (
        <CheckField key={id} name={`chosen.${index}`} label={`${place}: ${text}`} />
      ))}
    </Form>
  );
}

/** Says what would be deleted, and asks. */
export async function offerErasure(
  calls: SchoolCalls,
  studentId: string,
  onErased?: () => void,
): Promise<void> {
  const preview = await calls.erase({ studentId });
  const { name } = preview.child;
  async function onConfirm(): Promise<void> {
    const { possibleMentions } = await calls.erase({ studentId, confirm: true });
    onErased?.();
    if (possibleMentions.length === 0)
      inform(words.erased, <Notice tone="done" message={words.erasedMessage} />);
    else openDialog(words.erased, <Mentions name={name} mentions={possibleMentions} />);
  }
  askFirst({
    title: words.eraseTitle(name),
    message: words.eraseMessage(preview),
    label: words.eraseForGood,
    onConfirm,
  });
}

/** For a child who has left the roster, and so is in no list. */
export function EraseById(): ReactElement {
  const { calls } = useDesk();
  return (
    <Form
      defaults={{ studentId: '' }}
      send={(values) => offerErasure(calls, eraseSchema.parse(values).studentId)}
      submitLabel={words.seeErasure}
    >
      <Field name="studentId" label={words.studentId} autoFocus />
    </Form>
  );
}
