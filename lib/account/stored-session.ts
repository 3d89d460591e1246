import { z } from "zod";
import { sessionTokensSchema } from "@/domain/wire/account";
import { secrets } from "@/lib/platform/secrets";

const KEY = "session";
const storedSessionSchema = sessionTokensSchema.extend({ email: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(): Promise<StoredSession | undefined> {
  const stored = await secrets.read(KEY);
  return stored === null ? undefined : storedSessionSchema.parse(JSON.parse(stored));
}

export const storeSession = (session: StoredSession): Promise<void> => secrets.write(KEY, JSON.stringify(session));
export const forgetSession = (): Promise<void> => secrets.remove(KEY);
