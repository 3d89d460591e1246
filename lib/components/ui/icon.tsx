import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { useColors } from "@/lib/theme";

/** Every icon, under the name of its job. */
const GLYPHS = {
  today: "newspaper-variant-outline",
  vocabulary: "book-open-variant",
  review: "cards-outline",
  progress: "chart-bar",
  archive: "menu",
  settings: "cog",
  back: "arrow-left",
  close: "close",
  problem: "alert-circle-outline",
  showPassword: "eye-outline",
  hidePassword: "eye-off-outline",
  choices: "menu-down",
  chosen: "check",
  speak: "volume-high",
  speakSlowly: "tortoise",
  noSound: "volume-off",
  play: "play",
  pause: "pause",
  stop: "stop",
  playSentence: "play-circle-outline",
  playFromHere: "playlist-play",
  switchOn: "toggle-switch",
  switchOff: "toggle-switch-off-outline",
  save: "bookmark-plus-outline",
  saved: "bookmark-check",
  conjugations: "table",
  history: "history",
  expand: "chevron-down",
  collapse: "chevron-up",
  reveal: "eye",
  start: "arrow-right",
  undo: "undo",
  done: "check-circle",
  remaining: "cards",
  due: "clock-outline",
  article: "text-long",
  song: "music-note",
  offline: "cloud-off-outline",
  refresh: "refresh",
  download: "download",
  search: "magnify",
  sort: "sort",
  delete: "trash-can-outline",
  streak: "fire",
  export: "export-variant",
  signOut: "logout",
  licences: "scale-balance",
  sync: "sync",
  more: "plus",
  less: "minus",
  copy: "content-copy",
} as const;

export type IconName = keyof typeof GLYPHS;

export function Icon({ name, size = 24, color }: { name: IconName; size?: number; color?: string }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons aria-hidden selectable={false} name={GLYPHS[name]} size={size} color={color ?? colors.icon} />
  );
}
