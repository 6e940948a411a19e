import { LOG_PAGE_SIZE, type LogLine } from '@school-transport/types';
import { Button, Card } from '@school-transport/ui';
import { useInfiniteQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Row, Section } from '../components/layout';
import { Loaded } from '../components/Loaded';
import { Table, type Column } from '../components/Table';
import { showMoment } from '../services/dates';
import { office } from '../services/office.api';
import { useDesk } from '../services/school';
import { common } from '../strings/common';
import { records as words } from '../strings/records';

export function Log(): ReactElement {
  const { code, timezone } = useDesk().school;
  const query = useInfiniteQuery({
    queryKey: [code, 'log'],
    queryFn: ({ pageParam }) => office.log({ school: code, before: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lines) => lines[LOG_PAGE_SIZE - 1]?.id,
    gcTime: 0,
  });
  const columns: Column<LogLine>[] = [
    { title: words.when, width: 110, text: ({ at }) => showMoment(at, timezone) },
    { title: words.who, width: 180, text: ({ email }) => email ?? words.officeKey },
    {
      title: words.what,
      width: 185,
      text: ({ action, subject, studentId }) =>
        compact([action, subject, studentId && words.student(studentId)]).join(' · '),
    },
  ];
  return (
    <Section title={common.sections.log} about={words.logAbout}>
      <Card>
        <Loaded query={query}>
          {({ pages }) => (
            <Table
              label={common.sections.log}
              columns={columns}
              items={pages.flat()}
              step={Infinity}
              empty={words.noLog}
            />
          )}
        </Loaded>
        {query.hasNextPage && (
          <Row>
            <Button
              small
              variant="secondary"
              label={common.showMore}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          </Row>
        )}
      </Card>
    </Section>
  );
}
