import { PALETTES } from "@/lib/theme";
import colors from "./colors.json";

// The theme imports React Native, so the app's config and the icon script read this copy.
test("the icon and splash colours are the theme's", () => {
  const { light, dark } = PALETTES;
  expect(colors).toEqual({
    primary: light.primary,
    onPrimary: light.onPrimary,
    primaryOnDark: dark.primaryText,
    lightPage: light.page,
    darkPage: dark.page,
  });
});
