export const IMMUTABLE = "public, max-age=31536000, immutable";

/** What every reply carries unless its route says otherwise. */
export const DEFAULT_HEADERS = { "cache-control": "no-store", "x-content-type-options": "nosniff" };

/** The web build runs SQLite as wasm in a worker, plays cached media from blob: URLs, and writes its styles inline. */
export const PAGE_HEADERS = {
  "content-security-policy": [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob: data:",
    "font-src 'self' data:",
    "connect-src 'self' blob: data:",
    "object-src 'none'",
    "base-uri 'self'",
    "frame-ancestors 'none'",
  ].join("; "),
  "cross-origin-opener-policy": "same-origin",
  "referrer-policy": "no-referrer",
  "permissions-policy": "camera=(), microphone=(), geolocation=()",
};
