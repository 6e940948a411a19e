import { accountCalls, type AccountApi } from './account/account.api';
import { alertCalls, type AlertsApi } from './alerts/alerts.api';
import { authCalls, type AuthApi } from './auth/auth.api';
import { driverCalls, type DriverApi } from './driver/driver.api';
import { feedbackCalls, type FeedbackApi } from './feedback/feedback.api';
import { fleetCalls, type FleetApi } from './fleet/fleet.api';
import { todayCalls, type TodayApi } from './fleet/today.api';
import { planCalls, type PlansApi } from './plans/plans.api';
import { schoolCalls, type SchoolsApi } from './schools/schools.api';
import { Channel, createHttp, type Endpoint } from './transport/channel';
import { TransporterSession, type CredentialStore } from './transport/transporter-session';

export interface ApiOptions extends Endpoint {
  credentials: CredentialStore;
}

export interface Api {
  /** For the calls of the office's page, which the phone app does not carry. */
  signedIn: Channel;
  schools: SchoolsApi;
  auth: AuthApi;
  account: AccountApi;
  alerts: AlertsApi;
  fleet: FleetApi;
  today: TodayApi;
  plans: PlansApi;
  driver: DriverApi;
  feedback: FeedbackApi;
}

export function createApi({ credentials, ...endpoint }: ApiOptions): Api {
  const plain = createHttp(endpoint);
  const anyone = new Channel(plain);
  const auth = authCalls(anyone);
  const session = new TransporterSession(credentials, auth.refresh);
  const transporter = new Channel(session.intercept(createHttp(endpoint), plain));
  return {
    signedIn: transporter,
    schools: schoolCalls(anyone),
    auth,
    account: accountCalls(transporter),
    alerts: alertCalls(transporter),
    fleet: fleetCalls(transporter),
    today: todayCalls(transporter),
    plans: planCalls(transporter),
    driver: driverCalls(anyone),
    feedback: feedbackCalls(anyone, transporter),
  };
}
