import { useColors } from "@/lib/theme";

export function useStackOptions() {
  return { headerShown: false, animation: "fade", contentStyle: { backgroundColor: useColors().page } } as const;
}
