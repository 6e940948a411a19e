import { checkMailSchema, type AlertStatus, type CheckMail } from '@school-transport/types';
import { linkedSchool, transporterSession, type Call, type Route } from '../access';
import { valid } from '../refusal';

/** The fake sends nothing, so it says what a test has put on the school. */
function alertStatus(call: Call): AlertStatus {
  return linkedSchool(call, call.ids[0]).alerts ?? { setUp: false, failingSince: null };
}

function checkMail(call: Call): CheckMail {
  return { on: transporterSession(call).user.checkMail ?? true };
}

function setCheckMail(call: Call): CheckMail {
  transporterSession(call).user.checkMail = valid(checkMailSchema, call.input).on;
  return checkMail(call);
}

export const alertRoutes = {
  alertStatus: ['GET /schools/:id/alerts', alertStatus],
  checkMail: ['GET /account/check-mail', checkMail],
  setCheckMail: ['POST /account/check-mail', setCheckMail],
} satisfies Record<string, Route>;
