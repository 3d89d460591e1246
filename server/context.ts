import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { Sessions } from "./auth/sessions";
import { Tokens } from "./auth/tokens";
import { LIFETIMES, RATE_LIMITS, type Lifetimes, type RateLimits } from "./limits";
import type { Store } from "./store";
import type { Caller } from "./store/sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    caller: Caller;
  }
}

export type Routes = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface ContextOptions {
  store: Store;
  now?: () => Date;
  lifetimes?: Partial<Lifetimes>;
  /** False lifts them all. */
  rateLimits?: Partial<RateLimits> | false;
}

/** What the routes work with. */
export interface Context {
  store: Store;
  now: () => Date;
  tokens: Tokens;
  sessions: Sessions;
  rateLimits: RateLimits | false;
}

export async function createContext({
  store,
  now = () => new Date(),
  lifetimes,
  rateLimits,
}: ContextOptions): Promise<Context> {
  const tokens = new Tokens(await store.signingSecret());
  return {
    store,
    now,
    tokens,
    sessions: new Sessions(store, tokens, now, { ...LIFETIMES, ...lifetimes }),
    rateLimits: rateLimits !== false && { ...RATE_LIMITS, ...rateLimits },
  };
}
