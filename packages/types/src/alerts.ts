import { z } from 'zod';
import { instantSchema } from './fields';

/** Whether anyone hears of a flag with the app closed. */
export const alertStatusSchema = z.object({
  /** There is a webhook, or a mail server and someone to mail. */
  setUp: z.boolean(),
  /** The first failure that no delivery to the same recipient has followed. */
  failingSince: instantSchema.nullable(),
});
export type AlertStatus = z.infer<typeof alertStatusSchema>;

/** A transporter's own choice. Mail about Act now cannot be turned off. */
export const checkMailSchema = z.object({ on: z.boolean() });
export type CheckMail = z.infer<typeof checkMailSchema>;

export const alertChannelSchema = z.enum(['mail', 'webhook']);
export type AlertChannel = z.infer<typeof alertChannelSchema>;

const deliverySchema = z.object({
  channel: alertChannelSchema,
  /** An email address, or `webhook`. */
  recipient: z.string(),
  /** Why it failed, or null if it did not. */
  cause: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const channelsSchema = z.object({ mail: z.boolean(), webhook: z.boolean() });

export const officeAlertStatusSchema = alertStatusSchema.extend({
  /** Which of the two the server has settings for. */
  channels: channelsSchema,
  failures: z.array(deliverySchema.extend({ since: instantSchema })),
});
export type OfficeAlertStatus = z.infer<typeof officeAlertStatusSchema>;

export const alertTestSchema = z.object({
  channels: channelsSchema,
  deliveries: z.array(deliverySchema),
});
export type AlertTest = z.infer<typeof alertTestSchema>;
