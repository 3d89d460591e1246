import Tabs from "expo-router/js-tabs";
import { RestoreBar } from "@/lib/components/review/restore-bar";
import { TabBar } from "@/lib/components/shell/tab-bar";

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <RestoreBar />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    />
  );
}
