import { emailSchema, PASSWORD_LENGTH } from "@/domain/wire/account";
import type { Store } from "../store";
import { hasAllowedLength, hashPassword } from "./passwords";

/** Signs the learner out everywhere. What their devices have queued is kept for their next sign-in. */
export async function resetPassword(store: Store, email: string, password: string): Promise<void> {
  const address = emailSchema.safeParse(email).data;
  const account = address === undefined ? undefined : await store.accounts.findByEmail(address);
  if (account === undefined) throw new Error(`No account has the email ${email}.`);
  if (!hasAllowedLength(password)) {
    throw new Error(`A password has ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`);
  }
  await store.accounts.replacePassword(account.key, await hashPassword(password));
}
