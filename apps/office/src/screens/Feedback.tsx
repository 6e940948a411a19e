import type { OfficeFeedback } from '@school-transport/types';
import { Card } from '@school-transport/ui';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Section } from '../components/layout';
import { Loaded } from '../components/Loaded';
import { Table, type Column } from '../components/Table';
import { showMoment } from '../services/dates';
import { office } from '../services/office.api';
import { useDesk, useRead } from '../services/school';
import { common } from '../strings/common';
import { records as words } from '../strings/records';

export function Feedback(): ReactElement {
  const { code, timezone } = useDesk().school;
  const query = useRead(['feedback'], () => office.feedback(code));
  const columns: Column<OfficeFeedback>[] = [
    { title: words.when, width: 105, text: ({ createdAt }) => showMoment(createdAt, timezone) },
    { title: words.who, width: 140, text: ({ email, bus }) => email ?? words.driverOf(bus ?? '') },
    {
      title: words.message,
      width: 230,
      text: ({ category, text }) => compact([category, text]).join(': '),
    },
  ];
  return (
    <Section title={common.sections.feedback} about={words.feedbackAbout}>
      <Card>
        <Loaded query={query}>
          {(items) => (
            <Table
              label={common.sections.feedback}
              columns={columns}
              items={items}
              empty={words.noFeedback}
            />
          )}
        </Loaded>
      </Card>
    </Section>
  );
}
