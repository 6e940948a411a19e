import { z } from 'zod';
import { emailSchema, idSchema, qrTextSchema, rawText, text } from './fields';
import { heldReportSchema } from './held-taps';
import { schoolSchema } from './school';

/** A password being checked. What a new one must look like is a rule, not a schema. */
const typedPassword = rawText(200).min(1, 'Enter your password.');
const opaqueToken = text(2000);

export const oneTimeCodeSchema = rawText(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const credentialsSchema = z.object({ email: emailSchema, password: typedPassword });
export type Credentials = z.infer<typeof credentialsSchema>;

export const enrolmentSchema = z.object({ qr: qrTextSchema });
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const challengeAnswerSchema = z.object({
  challenge: opaqueToken,
  code: oneTimeCodeSchema,
  /** Random. An answer that is sent again with the same id gets the same session. */
  id: idSchema.optional(),
});
export type ChallengeAnswer = z.infer<typeof challengeAnswerSchema>;

export const refreshRequestSchema = z.object({ refreshToken: opaqueToken });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const endRequestSchema = z.object({
  endKey: opaqueToken,
  /** The taps that a driver's phone still holds. */
  held: heldReportSchema.optional(),
});
export type EndRequest = z.infer<typeof endRequestSchema>;

/** Can end its session and do nothing else, so a phone may keep it after deleting the tokens. */
export const endKeySchema = z.string().optional();

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  endKey: endKeySchema,
});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInReplySchema = z.union([tokenPairSchema, z.object({ challenge: z.string() })]);
export type SignInReply = z.infer<typeof signInReplySchema>;

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  twoFactorEnabled: z.boolean(),
  schools: z.array(schoolSchema),
  /** This session began with an enrolment QR and may set a password without the current one. */
  canSetPassword: z.boolean(),
  /** The account has no password, so only this session or a new QR leads into it. */
  needsPassword: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const passwordChangeSchema = z.object({
  current: typedPassword.optional(),
  next: rawText(200),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const twoFactorSetupSchema = z.object({ secret: z.string(), uri: z.string() });
export type TwoFactorSetup = z.infer<typeof twoFactorSetupSchema>;

export const twoFactorConfirmSchema = z.object({ code: oneTimeCodeSchema });
export type TwoFactorConfirm = z.infer<typeof twoFactorConfirmSchema>;

export const twoFactorDisableSchema = z.object({
  password: typedPassword,
  code: oneTimeCodeSchema,
});
export type TwoFactorDisable = z.infer<typeof twoFactorDisableSchema>;
