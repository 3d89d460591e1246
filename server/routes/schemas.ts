import { z } from "zod";
import { recordIdSchema } from "@/domain/wire/learner";

export const idParamsSchema = z.object({ id: recordIdSchema });
export const NO_CONTENT = { 204: z.undefined() };
