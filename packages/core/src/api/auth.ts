import { z } from 'zod';

import { lineOfText } from './text.ts';

export const AUTH_ERROR_CODES = ['wrong_password', 'link_expired', 'wrong_code'] as const;

export const LANGUAGES = ['en', 'it'] as const;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const SIGN_IN_CODE_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 100;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Addresses are trimmed and compared without case. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const displayNameSchema = lineOfText(MAX_DISPLAY_NAME_LENGTH);

/** The secret part of a sign-in or invitation link. */
const linkTokenSchema = z.string().trim().min(1).max(MAX_TOKEN_LENGTH);

/** The mail shows the code in two groups, so spaces and hyphens are ignored. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

/** A person's own account. Other people see only its id and display name. */
export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Empty until the person has chosen one. */
  displayName: z.string(),
  language: languageSchema,
  hasPassword: z.boolean(),
  isEmailConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

/** `POST /auth/login`. The language is that of a new account, and of its first mail. */
export const loginRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: languageSchema.default('en'),
});
export type LoginRequest = z.input<typeof loginRequestSchema>;

/** The reply to `POST /auth/login` and `POST /auth/magic/redeem`. */
export const signInReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  created: z.boolean(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** `POST /auth/magic`. The language applies only where the address has no account yet. */
export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type MagicLinkRequest = z.input<typeof magicLinkRequestSchema>;

/**
 * `POST /auth/magic/redeem`. A signed-in app sends its bearer token too: that is how confirming
 * one's own address keeps the password.
 */
export const redeemRequestSchema = z.union(
  [z.object({ token: linkTokenSchema }), z.object({ email: emailSchema, code: signInCodeSchema })],
  'Give a token, or an email and a code',
);
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

/** `PATCH /me` */
export const updateAccountRequestSchema = z
  .object({ displayName: displayNameSchema, language: languageSchema })
  .partial()
  .refine((fields) => Object.keys(fields).length > 0, 'Give a displayName or a language');
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;

/** `PUT /me/password` */
export const setPasswordRequestSchema = z.object({ password: passwordSchema });
