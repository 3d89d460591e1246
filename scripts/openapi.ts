/** Writes docs/openapi.json from the server's routes. With --check, only says whether it is current. */
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import swagger from "@fastify/swagger";
import Fastify, { type FastifySchema } from "fastify";
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from "fastify-type-provider-zod";
import { format, resolveConfig } from "prettier";
import { z } from "zod";
import * as account from "@/domain/wire/account";
import * as content from "@/domain/wire/content";
import * as learner from "@/domain/wire/learner";
import { MAX_OPS_PER_CALL, syncOpSchema, syncReplySchema } from "@/domain/wire/sync";
import { createContext } from "@/server/context";
import { speakJson } from "@/server/json";
import { apiRoutes } from "@/server/routes";
import { syncBodySchema } from "@/server/routes/learner";
import { openStore, type Store } from "@/server/store";

const FILE = path.join(__dirname, "../docs/openapi.json");

const NAMED_SCHEMAS = {
  Error: account.errorReplySchema,
  ContentItem: content.contentItemSchema,
  Sentence: content.sentenceSchema,
  Token: content.tokenSchema,
  Image: content.imageSchema,
  Lexeme: content.lexemeSchema,
  Conjugation: content.conjugationSchema,
  Notice: content.noticeSchema,
  ContentBundle: content.contentBundleSchema,
  FeedPage: content.feedPageSchema,
  SavedWord: learner.savedWordSchema,
  Card: learner.cardSchema,
  ReviewLog: learner.reviewLogSchema,
  ReadMark: learner.readMarkSchema,
  NoticeSeen: learner.noticeSeenSchema,
  Settings: learner.settingsSchema,
  SyncOp: syncOpSchema,
  SyncReply: syncReplySchema,
};

/** Adds what the routes leave to other code: the error reply, and the shape of an op. */
function documented(schema: FastifySchema): FastifySchema {
  const response = { ...(schema.response as object), default: account.errorReplySchema };
  const body = schema.body === syncBodySchema ? z.array(syncOpSchema).max(MAX_OPS_PER_CALL) : schema.body;
  return { ...schema, body, response };
}

/**
 * Zod writes each schema twice, for input and, closed to other fields, for output. Ours are alike in both directions,
 * and replies may gain fields, so one open copy is kept.
 */
function keepOneOpenCopy(key: string, value: unknown): unknown {
  if (key === "additionalProperties" || key.endsWith("Input")) return undefined;
  return key === "$ref" ? (value as string).replace(/Input$/, "") : value;
}

async function describeApi(store: Store): Promise<unknown> {
  const schemaRegistry = z.registry<{ id?: string }>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) schemaRegistry.add(schema, { id });
  const toJsonSchema = createJsonSchemaTransform({ schemaRegistry });

  const app = Fastify();
  speakJson(app);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Hebrew Learning", version: "1", description: "The rules behind these shapes are in api.md." },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
      security: [{ accessToken: [] }],
    },
    transform: (route) => toJsonSchema({ ...route, schema: documented(route.schema) }),
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
  await apiRoutes(app, await createContext({ store }));
  await app.ready();
  return app.swagger();
}

async function main(): Promise<void> {
  const dataDir = mkdtempSync(path.join(tmpdir(), "hebrew-learning-"));
  const store = await openStore({ dataDir });
  const json = JSON.stringify(await describeApi(store), keepOneOpenCopy);
  await store.close();
  rmSync(dataDir, { recursive: true });

  if (!process.argv.includes("--check")) {
    writeFileSync(FILE, await format(json, { ...(await resolveConfig(FILE)), filepath: FILE }));
  } else if (!isDeepStrictEqual(JSON.parse(json), JSON.parse(readFileSync(FILE, "utf8")))) {
    console.error("docs/openapi.json is out of date. Run `npm run openapi`.");
    process.exitCode = 1;
  }
}

void main();
