import { version } from '../../package.json';
import { ASYNC_STORAGE_DATABASE_SIZE_MB } from '../../plugins/withAsyncStorageSize';

/** A generated `file` must exist, match every `expected` pattern and match no `forbidden` one. */
export interface NativeRequirement {
  description: string;
  file: string;
  expected?: RegExp[];
  forbidden?: RegExp[];
}

const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const ANDROID_STRINGS = `${ANDROID_MAIN}/res/values/strings.xml`;
const INFO_PLIST = 'ios/Tslili/Info.plist';
const IOS_IMAGES = 'ios/Tslili/Images.xcassets';
const HEBREW_STRING = '<string>[א-ת][^<A-Za-z]+</string>';

function matchPlistEntry(key: string, valuePattern: string): RegExp {
  return new RegExp(`<key>${key}</key>\\s*${valuePattern}`);
}

const ANDROID_REQUIREMENTS: NativeRequirement[] = [
  {
    description: 'application id and the version of package.json',
    file: 'android/app/build.gradle',
    expected: [/applicationId 'app\.tslili\.game'/, new RegExp(`versionName "${version}"`)],
  },
  { description: 'Hebrew display name', file: ANDROID_STRINGS, expected: [/"app_name">צלילי</] },
  {
    description: 'right-to-left from the first launch',
    file: ANDROID_STRINGS,
    expected: [/_supportsRTL"[^>]*>true</, /_forcesRTL"[^>]*>true</],
  },
  {
    description: 'light interface',
    file: ANDROID_STRINGS,
    expected: [/user_interface_style"[^>]*>light</],
  },
  {
    description: 'right-to-left layout in portrait',
    file: ANDROID_MANIFEST,
    expected: [/supportsRtl="true"/, /screenOrientation="portrait"/],
  },
  {
    description: 'tablets rotate',
    file: `${ANDROID_MAIN}/java/app/tslili/game/MainActivity.kt`,
    expected: [/SCREEN_ORIENTATION_FULL_USER/],
  },
  {
    description: 'camera and microphone are requested',
    file: ANDROID_MANIFEST,
    expected: [/permission\.CAMERA"\/>/, /permission\.RECORD_AUDIO"\/>/],
  },
  {
    description: 'camera and microphone are optional hardware',
    file: ANDROID_MANIFEST,
    expected: [
      /hardware\.camera" android:required="false"/,
      /hardware\.microphone" android:required="false"/,
    ],
  },
  {
    description: 'SYSTEM_ALERT_WINDOW is blocked',
    file: ANDROID_MANIFEST,
    expected: [/SYSTEM_ALERT_WINDOW" tools:node="remove"/],
  },
  {
    description: 'no INTERNET in the release',
    file: 'android/app/src/release/AndroidManifest.xml',
    expected: [/permission\.INTERNET" tools:node="remove"/],
  },
  { description: 'no background audio', file: ANDROID_MANIFEST, forbidden: [/<service/] },
  {
    description: 'no cloud backup',
    file: ANDROID_MANIFEST,
    expected: [/allowBackup="false"/, /dataExtractionRules="@xml\/data_extraction_rules"/],
  },
  {
    description: 'no cloud backup or device transfer from Android 12',
    file: `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
    expected: [/<cloud-backup>\s*<exclude/, /<device-transfer>\s*<exclude/],
    forbidden: [/<include/],
  },
  {
    description: 'AsyncStorage database size',
    file: 'android/gradle.properties',
    expected: [new RegExp(`^AsyncStorage_db_size_in_MB=${ASYNC_STORAGE_DATABASE_SIZE_MB}$`, 'm')],
  },
  {
    description: 'no barcode scanner',
    file: 'android/gradle.properties',
    expected: [/barcode-scanner-enabled=false/],
  },
  {
    description: 'expo-camera is built from source, since its prebuilt library has the scanner',
    file: 'package.json',
    expected: [/"buildFromSource": \[\s*"expo-camera"/],
  },
  {
    description: 'adaptive and monochrome icon',
    file: `${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
    expected: [/<foreground/, /<monochrome/],
  },
  {
    description: 'splash image',
    file: `${ANDROID_MAIN}/res/drawable-xxhdpi/splashscreen_logo.png`,
  },
  {
    description: 'icon and splash background',
    file: `${ANDROID_MAIN}/res/values/colors.xml`,
    expected: [/"iconBackground">#BFE8FF</, /"splashscreen_background">#BFE8FF</],
  },
];

const IOS_REQUIREMENTS: NativeRequirement[] = [
  {
    description: 'bundle identifier, for iPhone and iPad',
    file: 'ios/Tslili.xcodeproj/project.pbxproj',
    expected: [/PRODUCT_BUNDLE_IDENTIFIER = "?app\.tslili\.game/, /TARGETED_DEVICE_FAMILY = "1,2"/],
  },
  {
    description: 'Hebrew display name and the version of package.json',
    file: INFO_PLIST,
    expected: [
      matchPlistEntry('CFBundleDisplayName', '<string>צלילי<'),
      matchPlistEntry('CFBundleShortVersionString', `<string>${version}<`),
    ],
  },
  {
    description: 'right-to-left from the first launch',
    file: INFO_PLIST,
    expected: [matchPlistEntry('ExpoLocalization_forcesRTL', '<true/>')],
  },
  {
    description: 'light interface',
    file: INFO_PLIST,
    expected: [matchPlistEntry('UIUserInterfaceStyle', '<string>Light<')],
  },
  {
    description: 'portrait on iPhone, every orientation on iPad',
    file: INFO_PLIST,
    expected: [
      matchPlistEntry('UISupportedInterfaceOrientations', '<array>(\\s*\\S+Portrait\\S+)+\\s*</'),
      matchPlistEntry('UISupportedInterfaceOrientations~ipad', '<array>(\\s*<string>\\S+){4}'),
    ],
  },
  {
    description: 'Hebrew prompts for the camera, microphone and photos, and no other permission',
    file: INFO_PLIST,
    expected: ['Camera', 'Microphone', 'PhotoLibrary'].map((name) =>
      matchPlistEntry(`NS${name}UsageDescription`, HEBREW_STRING),
    ),
    forbidden: [/<key>NS(?!(Camera|Microphone|PhotoLibrary)Usage)\w+UsageDescription/],
  },
  { description: 'no background audio', file: INFO_PLIST, forbidden: [/UIBackgroundModes/] },
  {
    description: 'AsyncStorage is excluded from iCloud backup',
    file: INFO_PLIST,
    expected: [matchPlistEntry('RCTAsyncStorageExcludeFromBackup', '<true/>')],
  },
  {
    description: 'media files are excluded from iCloud backup',
    file: 'ios/Tslili/AppDelegate.swift',
    expected: [/isExcludedFromBackup = true/],
  },
  {
    description: 'no barcode scanner',
    file: 'ios/Podfile.properties.json',
    expected: [/barcode-scanner-enabled": "false"/],
  },
  { description: 'app icon', file: `${IOS_IMAGES}/AppIcon.appiconset/App-Icon-1024x1024@1x.png` },
  { description: 'splash image', file: `${IOS_IMAGES}/SplashScreenLogo.imageset/image@3x.png` },
];

export const NATIVE_REQUIREMENTS = [...ANDROID_REQUIREMENTS, ...IOS_REQUIREMENTS];
