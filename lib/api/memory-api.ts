import { v5 as uuidV5 } from "uuid";
import { supersedes } from "@/domain/row-version";
import { ACCOUNT_DELETED, type Credentials, type SessionTokens } from "@/domain/wire/account";
import type { ContentBundle, FeedPage } from "@/domain/wire/content";
import { syncOpSchema, type SyncOp, type SyncReply } from "@/domain/wire/sync";
import { ApiError, type Api } from "./api";

type Publication = Partial<Omit<FeedPage, "cursor" | "hasMore">>;

interface Account {
  userId: string;
  email: string;
  deleted: boolean;
  /** Every op that won, in order. A cursor is a position in it. */
  history: SyncOp[];
}

const NO_CONTENT: ContentBundle = { items: [], sentences: [], tokens: [], images: [], lexemes: [], conjugations: [] };

const refusal = (status: number, code: string) => new ApiError("refused", `Refused: ${code}`, { status, code });

/** A stand-in for the backend, for tests. It accepts any credentials, and the contract suite holds it to the real one. */
export class MemoryApi implements Api {
  readonly receivedOps: SyncOp[] = [];
  readonly mediaFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  /** How long every call takes. */
  delayMs = 0;
  /** While set, every call fails with it. */
  failure: ApiError | undefined;

  private readonly publications: Publication[];
  private readonly accounts: Account[] = [];
  private readonly accessTokens = new Map<string, Account>();
  private readonly refreshTokens = new Map<string, Account>();
  private serial = 0;

  constructor(...fixtures: Publication[]) {
    this.publications = fixtures;
  }

  /** Adds a page to the feed. */
  publish(publication: Publication): void {
    this.publications.push(publication);
  }

  /** Each access token given so far now gets a 401. */
  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** Each refresh token given so far gets a 401 as well. */
  endSessions(): void {
    this.expireAccessTokens();
    this.refreshTokens.clear();
  }

  async signIn({ email }: Credentials) {
    await this.travel();
    const address = email.trim().toLowerCase();
    const known = this.accounts.find((account) => account.email === address && !account.deleted);
    const account = known ?? { userId: this.nextId(), email: address, deleted: false, history: [] };
    if (known === undefined) this.accounts.push(account);
    return { ...this.issueTokens(account), created: known === undefined };
  }

  async refresh(refreshToken: string) {
    return this.issueTokens(await this.holderOf(refreshToken, this.refreshTokens));
  }

  async signOut(refreshToken: string) {
    await this.travel();
    this.refreshTokens.delete(refreshToken);
  }

  async feed(accessToken: string, since = "0"): Promise<FeedPage> {
    await this.holderOf(accessToken);
    const next = Math.min(Number(since) + 1, this.publications.length);
    const page = { ...NO_CONTENT, notices: [], withdrawn: [], ...this.publications[Number(since)] };
    return { ...page, cursor: String(next), hasMore: next < this.publications.length };
  }

  async item(accessToken: string, itemId: string): Promise<ContentBundle> {
    await this.holderOf(accessToken);
    const latest = this.publications
      .filter(({ items, withdrawn }) => items?.some(({ id }) => id === itemId) === true || withdrawn?.includes(itemId))
      .at(-1);
    const { items, sentences, tokens, images } = { ...NO_CONTENT, ...latest };
    const item = items.find(({ id }) => id === itemId);
    if (item === undefined) throw refusal(404, "not_found");

    const ownSentences = sentences.filter((sentence) => sentence.itemId === itemId);
    const ownTokens = tokens.filter((token) => ownSentences.some(({ id }) => id === token.sentenceId));
    const entries = this.entries(ownTokens.flatMap((token) => [token.lexemeId, token.expressionId]));
    const ownImages = [...images.filter((image) => image.itemId === itemId), ...entries.images];
    return { ...entries, items: [item], sentences: ownSentences, tokens: ownTokens, images: ownImages };
  }

  async lexemes(accessToken: string, lexemeIds: string[]) {
    await this.holderOf(accessToken);
    return this.entries(lexemeIds);
  }

  async sync(accessToken: string, ops: SyncOp[], cursor = "0"): Promise<SyncReply> {
    const { history } = await this.holderOf(accessToken);
    this.receivedOps.push(...ops);
    const valid = ops.filter((op) => syncOpSchema.safeParse(op).success);
    for (const op of valid) keepIfNewest(history, op);
    return {
      accepted: valid.map(({ id }) => id),
      rejected: ops
        .filter((op) => !valid.includes(op))
        .map(({ id }) => ({ id, code: "malformed_op", message: "Malformed" })),
      changes: history.slice(Number(cursor)).filter((op) => op === newestOf(history, op)),
      cursor: String(history.length),
      hasMore: false,
    };
  }

  async markNoticeSeen(accessToken: string, noticeId: string) {
    const { history } = await this.holderOf(accessToken);
    const seenAt = new Date().toISOString();
    const row = { noticeId, seenAt };
    keepIfNewest(history, {
      id: this.nextId(),
      table: "NoticeSeen",
      rowId: noticeId,
      op: "upsert",
      createdAt: seenAt,
      row,
    });
  }

  async deleteAccount(accessToken: string) {
    Object.assign(await this.holderOf(accessToken), { deleted: true, history: [] });
  }

  async media(url: string) {
    await this.travel();
    const bytes = this.mediaFiles.get(url);
    if (bytes === undefined) throw refusal(404, "not_found");
    return bytes;
  }

  private async travel(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failure !== undefined) throw this.failure;
  }

  private async holderOf(token: string, tokens = this.accessTokens): Promise<Account> {
    await this.travel();
    const account = tokens.get(token);
    if (account === undefined) throw refusal(401, "unauthorized");
    if (account.deleted) throw refusal(401, ACCOUNT_DELETED);
    return account;
  }

  private issueTokens(account: Account): SessionTokens {
    const tokens = { accessToken: this.nextId(), refreshToken: this.nextId(), userId: account.userId };
    this.accessTokens.set(tokens.accessToken, account);
    this.refreshTokens.set(tokens.refreshToken, account);
    return tokens;
  }

  private nextId(): string {
    return uuidV5(String(this.serial++), uuidV5.URL);
  }

  private entries(lexemeIds: (string | undefined)[]): ContentBundle {
    const bundle: ContentBundle = { ...NO_CONTENT, lexemes: [], conjugations: [], images: [] };
    for (const lexemeId of new Set(lexemeIds)) {
      const latest = this.publications.filter(({ lexemes }) => lexemes?.some(({ id }) => id === lexemeId)).at(-1);
      const { lexemes, conjugations, images } = { ...NO_CONTENT, ...latest };
      bundle.lexemes.push(...lexemes.filter(({ id }) => id === lexemeId));
      bundle.conjugations.push(...conjugations.filter((form) => form.lexemeId === lexemeId));
      bundle.images.push(...images.filter((image) => image.lexemeId === lexemeId));
    }
    return bundle;
  }
}

function newestOf(history: SyncOp[], { table, rowId }: SyncOp): SyncOp | undefined {
  return history.filter((op) => op.table === table && op.rowId === rowId).at(-1);
}

function keepIfNewest(history: SyncOp[], op: SyncOp): void {
  if (supersedes(op.table, op, newestOf(history, op))) history.push(op);
}
