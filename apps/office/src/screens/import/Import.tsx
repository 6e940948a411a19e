import type { ImportReport } from '@school-transport/types';
import { Button, Card, EmptyState, Notice } from '@school-transport/ui';
import { useEffect, useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { Section } from '../../components/layout';
import { prepareReader } from '../../services/roster-reader';
import { common } from '../../strings/common';
import { importing as words } from '../../strings/import';
import { Changes } from './Changes';
import { ChosenFile } from './ChosenFile';

export function Import(): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const [state, setState] = useState<{ key: number; file?: File; imported?: ImportReport }>({
    key: 0,
  });
  const { key, file, imported } = state;
  useEffect(() => void prepareReader(), []);

  function take({ target }: ChangeEvent<HTMLInputElement>): void {
    const chosen = target.files?.[0];
    if (chosen) setState({ key: key + 1, file: chosen });
    // So that the same file can be chosen again once it has been mended.
    target.value = '';
  }

  const choose = (): void => input.current?.click();
  return (
    <Section
      title={common.sections.import}
      about={file?.name}
      actions={
        (file ?? imported) && (
          <Button small variant="secondary" label={words.chooseAnother} onPress={choose} />
        )
      }
    >
      <input ref={input} type="file" hidden accept=".csv,.tsv,.txt,.xlsx,.xls" onChange={take} />
      {file && (
        <ChosenFile
          key={key}
          file={file}
          onImported={(report) =>
            setState((now) => (now.key === key ? { key, imported: report } : now))
          }
        />
      )}
      {imported && <Notice tone="done" title={words.imported} message={words.totals(imported)} />}
      {imported && <Changes report={imported} />}
      {!file && !imported && (
        <Card>
          <EmptyState
            icon="pending"
            title={words.chooseTitle}
            message={words.chooseMessage}
            action={{ label: words.choose, onPress: choose }}
          />
        </Card>
      )}
    </Section>
  );
}
