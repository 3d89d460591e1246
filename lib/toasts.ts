import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { explain } from "./explain";
import { recordProblem } from "./problem-log";

const MS_PER_CHARACTER = 60;

export function showToast(message: string): void {
  Toast.show({ type: "plain", text1: message, visibilityTime: 2000 + message.length * MS_PER_CHARACTER });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showProblem(error: unknown): void {
  recordProblem(error);
  showToast(explain(error));
}
