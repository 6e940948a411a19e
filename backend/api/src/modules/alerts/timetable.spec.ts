import { expect, it } from 'vitest';
import { nextStep, type Flag } from './timetable';

const at = (time: string) => `2026-03-02T${time}:00.000Z`;
const flag = (fields: Partial<Flag>): Flag => ({
  ...{
    id: 'a',
    level: 'act_now',
    carriedOver: false,
    openedAt: at('15:00'),
    raisedAt: at('15:00'),
  },
  ...{ acknowledgedAt: null, closedAt: null, closedWhy: null, ...fields },
});

/** What is said of each state of a flag, in turn. */
function saidOf(...states: [time: string, fields: Partial<Flag>][]) {
  let state = null;
  return states.map(([time, fields]) => {
    const step = nextStep(flag(fields), state, at(time), false);
    state = step.state;
    return [...step.events, ...(step.mail ? [`mail ${step.mail}`] : [])].join();
  });
}

it("says nothing of an earlier release's flag, unless it gets worse", () => {
  const old = { carriedOver: true, level: 'check' } as const;
  const worse = { ...old, level: 'act_now', raisedAt: at('16:00') } as const;
  expect(saidOf(['15:00', old], ['15:30', old], ['16:00', worse])).toEqual([
    '',
    '',
    'opened,mail act_now',
  ]);
});

it('gives no all-clear for a flag that another replaced', () => {
  const replaced = { closedAt: at('15:05'), closedWhy: 'replaced' } as const;
  expect(saidOf(['15:00', {}], ['15:05', replaced])[1]).toBe('closed');
});

it('tells only the webhook of a flag that closed before it was seen', () => {
  expect(
    saidOf(['15:01', { closedAt: at('15:01') }], ['15:20', { closedAt: at('15:01') }]),
  ).toEqual(['opened,closed', '']);
});

it('says nothing of paperwork', () => {
  const paperwork = { level: 'paperwork' } as const;
  expect(saidOf(['15:00', paperwork], ['16:00', { ...paperwork, closedAt: at('16:00') }])).toEqual([
    '',
    '',
  ]);
});
