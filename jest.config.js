const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

/** The screens, run as each phone platform would. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/tests/phone/support/native-modules.ts"],
  resolver: "react-native-worklets/jest/resolver.js",
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|expo|@expo|@rn-primitives|@gorhom|standard-navigation|uuid))",
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: { "\\.m?[jt]s$": "<rootDir>/tests/support/esbuild-transform.js" },
    },
    phone("android"),
    phone("ios"),
  ],
};
