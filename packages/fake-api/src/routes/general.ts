import { findSchools } from '@school-transport/rules';
import { feedbackSchema, schoolSearchSchema, type School } from '@school-transport/types';
import { anySession, linkedSchool, type Call, type Route } from '../access';
import { refuse, valid } from '../refusal';
import { schoolView } from '../views';

function searchSchools({ state, input }: Call): School[] {
  const { q } = valid(schoolSearchSchema, input);
  return findSchools([...state.schools.values()], q).map(schoolView);
}

function sendFeedback(call: Call): void {
  const session = anySession(call);
  const message = valid(feedbackSchema, call.input);
  const bus = session.role === 'driver' ? session.bus : null;
  const own = session.role === 'driver' ? [] : session.user.schools;
  const named = message.schoolId ?? (own.length === 1 ? own[0]?.id : undefined);
  const schoolId = bus?.school.id ?? (named && linkedSchool(call, named).id);
  const { id, text, category } = message;
  const sender = session.role === 'driver' ? session.bus.id : session.user.id;
  const { feedback } = call.state;
  const earlier = id && feedback.find((sent) => sent.id === id);
  if (earlier && earlier.sender !== sender) refuse('conflict');
  if (earlier) Object.assign(earlier, { text, category });
  else feedback.push({ ...message, role: session.role, sender, schoolId, busId: bus?.id ?? null });
}

export const generalRoutes = {
  health: ['GET /health', () => ({ status: 'ok' })],
  searchSchools: ['GET /schools', searchSchools],
  sendFeedback: ['POST /feedback', sendFeedback],
} satisfies Record<string, Route>;
