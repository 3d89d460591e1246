import { createHttpApi } from "./http-api";

/** Set when the app is built. The default suits a simulator, or a phone with `adb reverse tcp:3000 tcp:3000`. */
export const backend = createHttpApi(process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000");
