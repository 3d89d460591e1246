import { z } from "zod";
import type { Context, Routes } from "../context";

export function healthRoutes(app: Routes, { store }: Context): void {
  app.get(
    "/health",
    {
      schema: {
        summary: "Whether the server can reach its database",
        security: [],
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      await store.ping();
      return { status: "ok" as const };
    },
  );
}
