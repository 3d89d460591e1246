import { Drawer } from "expo-router/drawer";
import { ArchiveDrawer, BehindArchive, useArchiveDrawerOptions } from "@/lib/components/archive/archive-drawer";

export default function HomeLayout() {
  return (
    <Drawer
      screenOptions={useArchiveDrawerOptions()}
      screenLayout={({ children }) => <BehindArchive>{children}</BehindArchive>}
      drawerContent={({ navigation }) => <ArchiveDrawer onClose={() => navigation.closeDrawer()} />}
    />
  );
}
