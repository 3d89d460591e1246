import { hash, verify } from "@node-rs/argon2";
import { PASSWORD_LENGTH } from "@/domain/wire/account";

/** Argon2id, the library's default algorithm, with 19 MiB and two passes. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose the same accented or pointed letter. */
const typed = (password: string) => password.normalize("NFKC");

export const hashPassword = (password: string) => hash(typed(password), COST);
export const passwordMatches = (passwordHash: string, password: string) => verify(passwordHash, typed(password));

export function hasAllowedLength(password: string): boolean {
  return password.length >= PASSWORD_LENGTH.min && password.length <= PASSWORD_LENGTH.max;
}
