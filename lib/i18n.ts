import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import base from "@/locales/en-US.json";
import library from "@/locales/parts/library.json";
import reader from "@/locales/parts/reader.json";
import review from "@/locales/parts/review.json";
import study from "@/locales/parts/study.json";

const english = { ...base, ...reader, ...review, ...library, ...study };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: getLocales()[0].languageTag,
  fallbackLng: "en-US",
  resources: { "en-US": { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});
