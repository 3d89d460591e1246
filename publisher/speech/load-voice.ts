import { pathToFileURL } from "node:url";
import { z } from "zod";
import { PublishingError } from "../publishing-error";
import { espeakVoice } from "./espeak-voice";
import type { Voice } from "./voice";

const voiceModuleSchema = z.object({ default: z.object({ name: z.string().min(1), speak: z.function() }) });

/** The default export of the publisher's own module, or else the built-in voice. */
export async function loadVoice(modulePath: string | undefined): Promise<Voice> {
  if (modulePath === undefined) return espeakVoice;
  const loaded: unknown = await import(pathToFileURL(modulePath).href);
  if (!voiceModuleSchema.safeParse(loaded).success) {
    throw new PublishingError(`${modulePath} is not a voice: its default export needs a name and a speak function.`);
  }
  return (loaded as { default: Voice }).default;
}
