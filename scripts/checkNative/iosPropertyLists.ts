import plist from '@expo/plist';
import { existsSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { APP_DIRECTORY } from './iosFiles';

const INFO_PATH = `${APP_DIRECTORY}/Info.plist`;
const PRIVACY_PATH = `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`;
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const LANGUAGES = ['en', 'de', 'es', 'ja', 'zh-Hans'];

/** The app never asks for the last one, but App Store validation needs it: libraries link the API. */
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** `undefined` requires the key to be absent. */
const EXPECTED_INFO = {
  CFBundleLocalizations: LANGUAGES,
  // Either would show the unmasked sources in the Files app or in Finder.
  UIFileSharingEnabled: undefined,
  LSSupportsOpeningDocumentsInPlace: undefined,
  UIBackgroundModes: undefined,
  UIUserInterfaceStyle: 'Dark',
};

const EXPECTED_PRIVACY = {
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
};

function readPropertyList(path: string) {
  return plist.parse(readFileSync(path, 'utf8'));
}

function checkValues(path: string, expectedValues: Record<string, unknown>): string[] {
  const values = readPropertyList(path);
  return Object.entries(expectedValues)
    .filter(([key, expectedValue]) => !isDeepStrictEqual(values[key], expectedValue))
    .map(([key, value]) => `${path}: ${key} must be ${JSON.stringify(value) ?? 'absent'}`);
}

function checkUsageKeys(path: string, keys: string[]): string[] {
  const usageKeys = keys.filter(key => key.endsWith('UsageDescription')).sort();
  return isDeepStrictEqual(usageKeys, USAGE_KEYS)
    ? []
    : [`${path} must describe exactly ${USAGE_KEYS.join(', ')}`];
}

function checkTranslation(language: string): string[] {
  const path = `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
  const entries = readFileSync(path, 'utf8').matchAll(/^"(\w+)" = "[^"]+";$/gm);
  return checkUsageKeys(
    path,
    [...entries].map(entry => entry[1]),
  );
}

function checkLaunchFiles(): string[] {
  const { UIAppFonts, UIApplicationSceneManifest } = readPropertyList(INFO_PATH);
  const [scene] =
    UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const sceneDelegateName = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  return [`${APP_DIRECTORY}/${sceneDelegateName}.swift`, `${ICON_FONT_DIRECTORY}/${UIAppFonts[0]}`]
    .filter(path => !existsSync(path))
    .map(path => `${INFO_PATH} needs the missing file ${path}`);
}

export function checkPropertyLists(): string[] {
  return [
    ...checkValues(INFO_PATH, EXPECTED_INFO),
    ...checkValues(PRIVACY_PATH, EXPECTED_PRIVACY),
    ...checkUsageKeys(INFO_PATH, Object.keys(readPropertyList(INFO_PATH))),
    ...LANGUAGES.flatMap(checkTranslation),
    ...checkLaunchFiles(),
  ];
}
