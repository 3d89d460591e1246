const { transformSync } = require("esbuild");

/** Node-side tests need no React Native preset, and esbuild compiles them many times faster. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: "ts",
      format: "cjs",
      target: "node20",
      supported: { "dynamic-import": false },
      sourcemap: "both",
    }),
};
