import { alertStatusSchema, checkMailSchema } from '@school-transport/types';
import type { AlertStatus, CheckMail } from '@school-transport/types';
import type { Channel } from '../transport/channel';
import { path } from '../transport/path';

export interface AlertsApi {
  status(schoolId: string): Promise<AlertStatus>;
  checkMail(): Promise<CheckMail>;
  setCheckMail(choice: CheckMail): Promise<CheckMail>;
}

export function alertCalls(transporter: Channel): AlertsApi {
  return {
    status: (schoolId) => transporter.get(path`/schools/${schoolId}/alerts`, alertStatusSchema),
    checkMail: () => transporter.get('/account/check-mail', checkMailSchema),
    setCheckMail: (choice) => transporter.post('/account/check-mail', checkMailSchema, choice),
  };
}
