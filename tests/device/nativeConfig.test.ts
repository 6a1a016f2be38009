import fs from "node:fs";
import path from "node:path";

import {
  generateNativeProjects,
  mergePermissions,
  readLibraryManifests,
  runAutolinking,
} from "./nativeProject";

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

beforeAll(() => {
  projectDirectory = generateNativeProjects();
}, 180_000);
afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("Android", () => {
  const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

  it("requests exactly these permissions after the libraries' manifests are merged", () => {
    expect(mergePermissions([readProjectFile(MANIFEST_PATH), ...readLibraryManifests()])).toEqual([
      "ACCESS_NETWORK_STATE",
      "BROADCAST_CLOSE_SYSTEM_DIALOGS",
      "CAMERA",
      // expo-screen-capture throws a SecurityException at startup without it, from Android 14.
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  it("disables Auto Backup", () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it("references the data extraction rules", () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it.each(["cloud-backup", "device-transfer"])("excludes every domain from %s", (section) => {
    const rules = readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml");
    const sectionRules = rules.split(section)[1].match(/<\w[^>]*>/g);

    expect(sectionRules).toEqual(
      ["root", "file", "database", "sharedpref", "external"].map(
        (domain) => `<exclude domain="${domain}" path="." />`,
      ),
    );
  });

  it("builds expo-camera from source without ML Kit", () => {
    expect(readProjectFile("android/gradle.properties")).toContain(
      "expo.camera.barcode-scanner-enabled=false",
    );
    expect(runAutolinking("resolve", "android").configuration.buildFromSource).toEqual([
      "expo-camera",
    ]);
  });

  it("adds Notifee's Maven repository", () => {
    expect(readProjectFile("android/gradle.properties")).toContain(
      "@notifee/react-native/android/libs",
    );
  });

  it("includes the notification icon", () => {
    const iconPath = "android/app/src/main/res/drawable-xxxhdpi/notification_icon.png";

    expect(fs.existsSync(path.join(projectDirectory, iconPath))).toBe(true);
  });

  it("disables over-the-air updates", () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('updates.ENABLED" android:value="false"');
  });
});

describe("iOS", () => {
  it("declares exactly these usage descriptions", () => {
    expect(readProjectFile("ios/Dapple/Info.plist").match(/\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      // A build phase of expo-dev-launcher removes it from a release build.
      "NSLocalNetworkUsageDescription",
      // App Store Connect rejects a binary that links expo-image-picker without it.
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("adopts the scene lifecycle, which the iOS 27 SDK requires at launch", () => {
    expect(readProjectFile("ios/Dapple/Info.plist")).toContain("EXExpoAppSceneDelegate");
  });

  it("does not expose the documents directory to the Files app", () => {
    expect(readProjectFile("ios/Dapple/Info.plist")).not.toContain("UIFileSharingEnabled");
  });

  it("has no entitlements, such as iCloud or push notifications", () => {
    expect(readProjectFile("ios/Dapple/Dapple.entitlements")).not.toContain("<key>");
  });

  it("links the backup exclusion module", () => {
    expect(runAutolinking("resolve", "apple").modules).toContainEqual(
      expect.objectContaining({
        packageName: "backup-exclusion",
        modules: [expect.objectContaining({ class: "BackupExclusionModule" })],
      }),
    );
  });

  it("disables over-the-air updates", () => {
    expect(readProjectFile("ios/Dapple/Supporting/Expo.plist")).toMatch(
      /EXUpdatesEnabled<\/key>\s*<false/,
    );
  });
});
