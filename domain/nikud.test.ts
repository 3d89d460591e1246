import { cleanHebrew, spelled, stripNikud } from "./nikud";

test("nikud off uses the published full spelling", () => {
  expect(spelled(false, "שֻׁלְחָן", "שולחן")).toBe("שולחן");
  expect(spelled(true, "שֻׁלְחָן", "שולחן")).toBe("שֻׁלְחָן");
});

test("without a plain text, the marks are stripped and the maqaf stays", () => {
  expect(spelled(false, "בֵּית־סֵפֶר", undefined)).toBe("בית־ספר");
  expect(spelled(false, "בֵּית־סֵפֶר", "")).toBe("בית־ספר");
});

test("precomposed letters lose their marks too", () => {
  expect(stripNikud("\uFB2Aל\uFB4Bם")).toBe("שלום");
});

test("the order and composition of marks make no difference", () => {
  expect(cleanHebrew("\u05D1\u05BC\u05B0")).toBe(cleanHebrew("\u05D1\u05B0\u05BC"));
  expect(cleanHebrew("\uFB4B")).toBe(cleanHebrew("\u05D5\u05B9"));
});

test("direction marks are dropped", () => {
  expect(cleanHebrew("\u200Fשלום\u202C")).toBe("שלום");
});
