import { createHttpApi } from "./http-api";

/** The backend serves the web build itself. */
export const backend = createHttpApi(window.location.origin);
