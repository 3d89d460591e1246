/** A style for views that come by the hundred. A phone needs none. */
export const UNLAYERED = {};
