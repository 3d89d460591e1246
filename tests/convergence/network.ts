import { syncReplySchema, type SyncOp, type SyncReply } from "@/domain/wire/sync";
import { ApiError, type Api } from "@/lib/api/api";
import type { Session } from "@/lib/api/session";
import type { TestServer } from "../support/test-server";
import type { Dice } from "./dice";

export type Link = Pick<Session, "call">;
type Send = (ops: SyncOp[], cursor?: string) => Promise<SyncReply>;

/** Straight to the server's real routes. */
export function sender(server: TestServer, accessToken: string): Send {
  return async (ops, cursor) => {
    const response = await server.app.inject({
      method: "POST",
      url: "/sync",
      query: cursor === undefined ? {} : { cursor },
      headers: { authorization: `Bearer ${accessToken}` },
      payload: ops,
    });
    return syncReplySchema.parse(response.json());
  };
}

export function linkThrough(send: Send): Link {
  const api: Pick<Api, "sync"> = { sync: (_token, ops, cursor) => send(ops, cursor) };
  return { call: (request) => request(api as Api, "") };
}

/** Loses, repeats and reorders requests, and loses or holds up replies while `meanwhile` goes on. */
export class BadNetwork {
  private readonly strays: Parameters<Send>[] = [];

  constructor(
    private readonly send: Send,
    private readonly dice: Dice,
  ) {}

  link(meanwhile: () => Promise<void>): Link {
    return linkThrough(async (...request) => {
      if (this.dice.chance(25)) this.strays.push(request);
      if (this.dice.chance(20)) throw new ApiError("unreachable", "The request was lost");
      const reply = await this.send(...request);
      while (this.dice.chance(30)) await meanwhile();
      if (this.dice.chance(20)) throw new ApiError("timedOut", "The reply was lost");
      return reply;
    });
  }

  /** Delivers a late copy of some earlier request. Returns whether there was one. */
  async deliverStray(): Promise<boolean> {
    const stray = this.dice.draw(this.strays);
    if (stray !== undefined) await this.send(...stray);
    return stray !== undefined;
  }
}
