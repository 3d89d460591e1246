import { spawnSync } from "node:child_process";
import path from "node:path";

test("docs/openapi.json is current", () => {
  const { status, stderr } = spawnSync(process.execPath, ["--import", "tsx", "scripts/openapi.ts", "--check"], {
    cwd: path.join(__dirname, "../.."),
    encoding: "utf8",
  });
  expect({ status, stderr }).toMatchObject({ status: 0, stderr: expect.not.stringContaining("out of date") });
});
