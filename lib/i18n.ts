import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import english from "@/locales/en-US.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: getLocales()[0].languageTag,
  fallbackLng: "en-US",
  resources: { "en-US": { translation: english } },
  // Otherwise each string is also looked for under the bare language, which has none.
  load: "currentOnly",
  initAsync: false,
  showSupportNotice: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});
