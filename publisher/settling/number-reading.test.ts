import fc from "fast-check";
import { isSayable } from "../speech/phonemes";
import { numberReadings } from "./number-reading";

test.each([
  ["0", ["éfes"]],
  ["3", ["shalósh", "shloshá"]],
  ["12", ["shtéim esré", "shnéim asár"]],
  ["50", ["khamishím"]],
  ["430", ["arbá me'ót veshloshím"]],
  ["1948", ["élef tshá me'ót arba'ím veshmóne", "élef tshá me'ót arba'ím veshmoná"]],
  ["2020", ["alpáyim ve'esrím"]],
  ["3,000", ["shlóshet alafím"]],
  ["21000", ["esrím ve'ekhád élef"]],
  ["3.5", ["shalósh nekudá khamésh"]],
  ["10:30", []],
  ["007", []],
])("%s may be read as %j", (digits, readings) => {
  expect(numberReadings(digits)).toEqual(readings);
});

test("every proposal can be said", () => {
  const isSaid = (value) => numberReadings(String(value)).every((reading) => reading.split(" ").every(isSayable));
  fc.assert(fc.property(fc.nat(999_999), isSaid), { seed: 1, numRuns: 500 });
});
