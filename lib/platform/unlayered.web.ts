/** The web build gives every view a paint layer, and a browser searches them all for each touch. */
export const UNLAYERED = { position: "static", zIndex: "auto" };
