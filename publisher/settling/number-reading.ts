/** Words of one syllable carry their stress too, since "and" may be put before them. */
const UNITS = {
  f: ["", "akhát", "shtáyim", "shalósh", "arbá", "khamésh", "shésh", "shéva", "shmóne", "tésha", "éser"],
  m: ["", "ekhád", "shnáyim", "shloshá", "arba'á", "khamishá", "shishá", "shiv'á", "shmoná", "tish'á", "asará"],
};
const TEENS = {
  f: ["", "akhát", "shtéim", "shlósh", "arbá", "khamésh", "shésh", "shvá", "shmóne", "tshá"],
  m: ["", "akhád", "shnéim", ...UNITS.m.slice(3)],
};
const TENS = ["", "", "esrím", "shloshím", "arba'ím", "khamishím", "shishím", "shiv'ím", "shmoním", "tish'ím"];
const BEFORE_THOUSANDS = ["shlóshet", "arbá'at", "khaméshet", "shéshet", "shiv'át", "shmonát", "tish'át", "aséret"];

type Gender = keyof typeof UNITS;

function thousands(count: number): string {
  if (count <= 2) return ["", "élef", "alpáyim"][count] ?? "";
  return count <= 10 ? `${BEFORE_THOUSANDS[count - 3]} alafím` : `${wholeNumber(count, "m")} élef`;
}

function hundreds(count: number): string {
  return count <= 2 ? (["", "me'á", "matáyim"][count] ?? "") : `${TEENS.f[count]} me'ót`;
}

function belowHundred(value: number, gender: Gender): (string | undefined)[] {
  if (value <= 10) return [UNITS[gender][value]];
  if (value < 20) return [`${TEENS[gender][value - 10]} ${gender === "f" ? "esré" : "asár"}`];
  return [TENS[Math.floor(value / 10)], UNITS[gender][value % 10]];
}

function withAnd(words: string): string {
  return /^[aeé]/.test(words) ? `ve'${words}` : `ve${words}`;
}

function wholeNumber(value: number, gender: Gender): string {
  const parts = [
    thousands(Math.floor(value / 1000)),
    hundreds(Math.floor(value / 100) % 10),
    ...belowHundred(value % 100, gender),
  ].filter((part): part is string => part !== undefined && part !== "");
  const last = parts.pop() ?? "éfes";
  return parts.length === 0 ? last : [...parts, withAnd(last)].join(" ");
}

/**
 * Proposals for a number below a million: the feminine, which also counts and names years, then the masculine.
 * Only the publisher knows which the sentence needs.
 */
export function numberReadings(digits: string): string[] {
  const [, whole, tenths] = /^(\d+)\.(\d)$/.exec(digits) ?? [];
  if (whole !== undefined && whole.length <= 6)
    return [[whole, tenths].map((part) => wholeNumber(Number(part), "f")).join(" nekudá ")];
  if (!/^(0|[1-9]\d{0,5}|[1-9]\d{0,2},\d{3})$/.test(digits)) return [];
  const value = Number(digits.replace(",", ""));
  if (value === 2) return ["shtéi", "shnéi", "shtáyim", "shnáyim"];
  return [...new Set([wholeNumber(value, "f"), wholeNumber(value, "m")])];
}
