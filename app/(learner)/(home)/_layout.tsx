import { Drawer } from "expo-router/drawer";

export default function HomeLayout() {
  return <Drawer screenOptions={{ headerShown: false }} />;
}
