// An Expo config plugin. expo-sqlite and the media cache both live in Documents, and Expo has no call to leave it out of a backup.
import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

const SWIFT = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** Throws if Expo's template has changed, rather than leave the app backed up. */
export function excludeDocuments(appDelegate: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegate,
    newSrc: SWIFT,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    tag: "no-ios-backup",
    comment: "    //",
  }).contents;
}

const withoutBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDocuments(mod.modResults.contents);
    return mod;
  });

export default withoutBackup;
