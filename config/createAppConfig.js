const NAVY = "#030816";

/** Returns the Expo configuration with asset paths under `rootPath`, the repository root. */
function createAppConfig(rootPath, applicationId) {
  const brandPath = `${rootPath}/assets/brand`;
  return {
    name: "Alidade",
    slug: "alidade",
    version: require("../package.json").version,
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: NAVY,
    icon: `${brandPath}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${brandPath}/adaptive-icon.png`,
        backgroundColor: "#0B1630",
      },
      // Without this permission, expo-sensors samples at 5 Hz on Android 12 and later.
      permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
      blockedPermissions: [
        "android.permission.ACTIVITY_RECOGNITION",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    plugins: [
      // A mirrored layout would swap east and west under the charts.
      ["expo-localization", { supportsRTL: false }],
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-splash-screen",
        { image: `${brandPath}/splash.png`, imageWidth: 180, backgroundColor: NAVY },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Alidade uses your location to work out what is above your horizon tonight.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      [
        "expo-camera",
        {
          cameraPermission: "Alidade shows the camera view behind the sky map in Point mode.",
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-sensors",
        { motionPermission: "Alidade turns the sky map to follow your phone in Point mode." },
      ],
    ],
  };
}

module.exports = { createAppConfig };
