import type { ExpoConfig } from 'expo/config';
import identifiers from './identifiers.json';

const BRAND_COLOR = '#112fed';
const ICLOUD_CONTAINER_ID = `iCloud.${identifiers.applicationId}`;
export const LANGUAGE_TAGS = ['en', 'de', 'es', 'fr', 'pt-BR', 'ja', 'ko', 'zh-Hans'];

/** Each file name equals the font's PostScript name, so one `fontFamily` serves both platforms. */
const FONT_NAMES = [
    'Inter-Regular',
    'Inter-Italic',
    'Inter-Medium',
    'Inter-SemiBold',
    'Inter-Bold',
    'Newsreader-Regular',
    'Newsreader-Italic',
    'Newsreader-SemiBold',
];

/** The reason codes for the APIs that React Native, Expo and SQLite call. */
const ACCESSED_API_REASONS = {
    NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
    NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
    NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
    name: 'Bowerbird',
    slug: 'bowerbird',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: identifiers.applicationId,
        appleTeamId: identifiers.appleTeamId || undefined,
        buildNumber: '1',
        supportsTablet: true,
        icon: {
            light: './assets/icon.png',
            dark: './assets/icon-dark.png',
            tinted: './assets/icon-tinted.png',
        },
        config: { usesNonExemptEncryption: false },
        entitlements: {
            'com.apple.security.application-groups': [`group.${identifiers.applicationId}`],
            'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
            'com.apple.developer.icloud-services': ['CloudDocuments'],
            'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_ID],
        },
        infoPlist: {
            // Saved links may use plain http. iOS ignores this key when it has a sibling.
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
            NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
                ([category, reasons]) => ({
                    NSPrivacyAccessedAPIType: category,
                    NSPrivacyAccessedAPITypeReasons: reasons,
                })
            ),
        },
    },
    android: {
        package: identifiers.applicationId,
        versionCode: 1,
        adaptiveIcon: {
            backgroundColor: BRAND_COLOR,
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon-monochrome.png',
        },
        // Expo's template and libraries declare these; the app calls nothing that needs them.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        'expo-background-task',
        // ML Kit's Prompt API needs API level 26.
        ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
        ['expo-font', { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
        'expo-image',
        [
            'expo-image-picker',
            {
                // The system picker asks for no permission, but App Store Connect rejects a binary
                // that links PhotoKit without this text.
                photosPermission: 'Bowerbird saves the photos that you choose to your library.',
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        ['expo-localization', { supportedLocales: LANGUAGE_TAGS }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 112,
                backgroundColor: '#ffffff',
                dark: { backgroundColor: '#000000' },
            },
        ],
        'expo-sqlite',
        'expo-status-bar',
        'expo-video',
        './plugins/with-background-launch.ts',
        './plugins/with-backup-rules.ts',
        ['./plugins/with-known-regions.ts', LANGUAGE_TAGS],
        './plugins/with-multiple-windows.ts',
        './plugins/with-pointer-events.ts',
        './plugins/without-metrics-uploader.ts',
        '@bacons/apple-targets',
    ],
};

export default config;
