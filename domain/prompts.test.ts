import { promptFor } from "./prompts";

test.each([
  [{ image: true, audio: true }, "meaning image audio meaning"],
  [{ image: true, audio: false }, "meaning image meaning image"],
  [{ image: false, audio: true }, "meaning audio meaning audio"],
  [{ image: false, audio: false }, "meaning meaning meaning meaning"],
])("with %j, a card is asked by %s", (canShow, prompts) => {
  expect([0, 1, 2, 3].map((reps) => promptFor({ reps }, canShow)).join(" ")).toBe(prompts);
});
