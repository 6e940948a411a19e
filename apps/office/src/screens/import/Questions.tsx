import { ENCODINGS, isAnswerTo, type FileResult, type Question } from '@school-transport/roster';
import type { ImportAnswers } from '@school-transport/types';
import { Button, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { Select } from '../../components/controls';
import { Field, SelectField } from '../../components/fields';
import { FieldFault, Form } from '../../components/Form';
import { Panel, Row } from '../../components/layout';
import { importing as words } from '../../strings/import';

const UNCHOSEN = { value: '', label: words.chooseAnswer };

interface Answering {
  onAnswer: (answers: ImportAnswers) => void;
}

function faultIn(question: Question, value: string): string | undefined {
  if (isAnswerTo(question, value)) return undefined;
  const { range } = question;
  return range ? words.numberNeeded(range.min, range.max) : words.answerNeeded;
}

/** Open questions start at their suggestions. Of answered ones, only a change is passed on. */
export function Questions({
  questions,
  onAnswer,
}: Answering & { questions: Question[] }): ReactElement {
  function send({ given }: { given: string[] }): void {
    const answers: ImportAnswers = {};
    questions.forEach((question, index) => {
      const value = given[index]?.trim() ?? '';
      if (value === question.answer) return;
      const fault = faultIn(question, value);
      if (fault) throw new FieldFault(`given.${index}`, fault);
      answers[question.id] = value;
    });
    onAnswer(answers);
  }
  const given = questions.map(({ answer, suggestion }) => answer ?? suggestion ?? '');
  return (
    <Form defaults={{ given }} send={send} submitLabel={words.proceed}>
      {questions.map(({ id, text, examples, choices, range }, index) => {
        const field = {
          name: `given.${index}`,
          label: text,
          hint: examples.length > 0 ? words.examples(examples) : undefined,
        };
        return range ? (
          <Field key={id} {...field} inputMode="numeric" />
        ) : (
          <SelectField key={id} {...field} options={[UNCHOSEN, ...choices]} />
        );
      })}
    </Form>
  );
}

/** A file that could not be opened may yet open in another encoding. */
export function HowRead({
  understood,
  onAnswer,
}: Answering & { understood?: Pick<FileResult, 'summary' | 'answered'> }): ReactElement {
  const [changing, setChanging] = useState(false);
  const { summary, answered = [] } = understood ?? {};
  const source = summary?.source ?? { encoding: '' };
  const encoding = 'encoding' in source ? source.encoding.toLowerCase() : '';
  const isListed = ENCODINGS.some(({ value }) => value === encoding);
  return (
    <Panel title={words.howRead}>
      {'sheets' in source ? (
        <Text>{words.sheets(source.sheets)}</Text>
      ) : (
        <Select
          label={words.encoding}
          hint={summary?.accentedNames.length ? words.accented(summary.accentedNames) : undefined}
          value={encoding}
          options={
            isListed
              ? ENCODINGS
              : [{ value: encoding, label: source.encoding || UNCHOSEN.label }, ...ENCODINGS]
          }
          onChange={({ target }) => onAnswer({ encoding: target.value })}
        />
      )}
      {summary?.ignored.length ? <Text>{words.ignored(summary.ignored)}</Text> : null}
      {changing && <Questions questions={answered} onAnswer={onAnswer} />}
      {!changing && answered.length > 0 && (
        <Row>
          <Button
            small
            variant="secondary"
            label={words.changeAnswers}
            onPress={() => setChanging(true)}
          />
        </Row>
      )}
    </Panel>
  );
}
