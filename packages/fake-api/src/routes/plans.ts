import {
  addPlan,
  comingPlans,
  defaultDirection,
  endOfDay,
  endPlan,
  gateListOf,
  moveChildren,
  moveOptionsOf,
  nextDayOf,
  repeatedChange,
  toInstant,
} from '@school-transport/rules';
import { moveRequestSchema, planRequestSchema } from '@school-transport/types';
import type { ChildPlans, GateList, MoveOptions, PlanWarnings } from '@school-transport/types';
import { linkedSchool, managedBus, transporterSession, type Call, type Route } from '../access';
import { editorOf, namedSchedules, progressOf, storePlans } from '../plans';
import { refuse, valid } from '../refusal';
import type { FakeChild } from '../state';
import { fleetOf } from '../views';

function namedChild(call: Call): FakeChild {
  const school = linkedSchool(call, call.ids[0]);
  const child = call.state.children.get(call.ids[1] ?? '');
  return child?.school === school ? child : refuse('unknown_child');
}

function emailOf(call: Call): string {
  return transporterSession(call).user.email;
}

function listPlans(call: Call): ChildPlans {
  const child = namedChild(call);
  const progress = progressOf(call.state, child.school);
  const { today } = progress;
  return { today, plans: comingPlans(child.plans, today), nextDay: nextDayOf(child, progress) };
}

function add(call: Call): PlanWarnings {
  const child = namedChild(call);
  const request = valid(planRequestSchema, call.input);
  const editor = editorOf(call.state, child.school, emailOf(call));
  const earlier = child.plans.find(({ id }) => id === request.id);
  if (earlier) {
    return { warnings: repeatedChange(child, earlier.madeAt, editor.progress.today).warnings };
  }
  if (child.rides.every(({ endedAt }) => endedAt)) refuse('unknown_child');
  return { warnings: storePlans(call.state, editor, addPlan(child, request, editor)) };
}

function end(call: Call): PlanWarnings {
  const { state, ids } = call;
  const school = linkedSchool(call, ids[0]);
  for (const child of namedSchedules(state, school)) {
    const plan = child.plans.find(({ id }) => id === ids[1]);
    if (!plan) continue;
    if (plan.kind === 'assigned') refuse('wrong_role');
    const editor = editorOf(state, school, emailOf(call));
    return { warnings: storePlans(state, editor, endPlan(child, plan.id, editor)) };
  }
  return refuse('unknown_plan');
}

function gateList(call: Call): GateList {
  const school = linkedSchool(call, call.ids[0]);
  return gateListOf(namedSchedules(call.state, school), progressOf(call.state, school));
}

function moveOptions(call: Call): MoveOptions {
  const { state } = call;
  const from = managedBus(call);
  const { school } = from;
  const known = { buses: fleetOf(state, school), children: namedSchedules(state, school) };
  return moveOptionsOf(
    from,
    known,
    progressOf(state, school),
    defaultDirection(state.now(), school.utcOffsetMinutes),
  );
}

function move(call: Call): PlanWarnings {
  const { state } = call;
  const from = managedBus(call);
  const { school } = from;
  const request = valid(moveRequestSchema, call.input);
  const to =
    fleetOf(state, school).find(({ id }) => id === request.toBusId) ?? refuse('unknown_bus');
  const editor = editorOf(state, school, emailOf(call));
  const change = moveChildren(request, { from, to }, namedSchedules(state, school), editor);
  const warnings = storePlans(state, editor, change);
  const resumeUntil = toInstant(endOfDay(request.date, school.utcOffsetMinutes));
  for (const stored of to.trips) {
    const { date, direction } = stored.trip;
    if (date === request.date && direction === request.direction)
      stored.trip = { ...stored.trip, resumeUntil };
  }
  return { warnings };
}

export const planRoutes = {
  listPlans: ['GET /schools/:id/children/:id/plans', listPlans],
  addPlan: ['POST /schools/:id/children/:id/plans', add],
  endPlan: ['DELETE /schools/:id/plans/:id', end],
  gateList: ['GET /schools/:id/gate-list', gateList],
  moveOptions: ['GET /buses/:id/moves', moveOptions],
  moveChildren: ['POST /buses/:id/moves', move],
} satisfies Record<string, Route>;
