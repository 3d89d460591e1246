import { v4 as uuidFromBytes } from "uuid";
import { PASSWORD_LENGTH, type Credentials, type SignInReply } from "@/domain/wire/account";
import type { Context } from "../context";
import { rateLimited, Refusal } from "../errors";
import type { Account } from "../store/accounts";
import { hasAllowedLength, hashPassword, passwordMatches } from "./passwords";

/**
 * The id follows from the email, so an account that a restore has lost comes back as the learner that their phone
 * knows, and the phone can send its history again. A deleted account's id is never used twice.
 */
async function idFor({ store, tokens }: Context, email: string): Promise<string> {
  for (let generation = 0; ; generation++) {
    const id = uuidFromBytes({ random: tokens.derive("learner", `${generation} ${email}`).subarray(0, 16) });
    if (!(await store.accounts.wasErased(id))) return id;
  }
}

async function register(context: Context, { email, password }: Credentials): Promise<Account | undefined> {
  if (!hasAllowedLength(password)) {
    const message = `No account has this email yet. To make one, choose a password of ${PASSWORD_LENGTH.min} characters or more.`;
    throw new Refusal(400, "password_too_short", message);
  }
  const passwordHash = await hashPassword(password);
  return context.store.accounts.create(await idFor(context, email), email, passwordHash);
}

async function checkPassword(context: Context, account: Account, password: string, address: string): Promise<void> {
  const { store, tokens, rateLimits } = context;
  const source = tokens.derive("address", address).toString("base64url");
  if (rateLimits !== false) {
    const now = context.now().getTime();
    const blockedUntil = await store.passwordAttempts.admit(account.key, source, now, rateLimits.wrongPasswords);
    if (blockedUntil !== undefined) throw rateLimited(blockedUntil - now);
  }
  if (!(await passwordMatches(account.passwordHash, password))) {
    throw new Refusal(401, "wrong_password", "That password is wrong for this email.");
  }
  await store.passwordAttempts.forgive(account.key, source);
}

/** An unknown email makes a new account. */
export async function signIn(context: Context, credentials: Credentials, address: string): Promise<SignInReply> {
  const known = await context.store.accounts.findByEmail(credentials.email);
  if (known !== undefined) await checkPassword(context, known, credentials.password, address);
  const account = known ?? (await register(context, credentials));
  const session = account && (await context.sessions.open(account));
  // While the password was being hashed, another request made, reset or deleted the account.
  if (session === undefined) return signIn(context, credentials, address);
  return { ...session, created: known === undefined };
}
