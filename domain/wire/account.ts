import { z } from "zod";

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "That email address is too long.")
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+$/u, "Enter an email address, such as name@example.com.");

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(1, "Enter your password.")
    .max(PASSWORD_LENGTH.max, `A password has at most ${PASSWORD_LENGTH.max} characters.`),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(512) });

export const sessionTokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.uuid(),
});

export const signInReplySchema = sessionTokensSchema.extend({ created: z.boolean() });

export const errorReplySchema = z.object({ code: z.string(), message: z.string() });

/** The 401 code on which a device clears that learner's data. */
export const ACCOUNT_DELETED = "account_deleted";

export type Credentials = z.infer<typeof credentialsSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
