import fs from 'node:fs';
import path from 'node:path';
import {
  appTarget,
  listFiles,
  readSources,
  readText,
  resolvePath,
} from './xcodeProject';

const PNG_COLOR_TYPE_RGB = 2;

const listFonts = directory =>
  listFiles(directory).filter(filePath => filePath.endsWith('.ttf'));

const {info, entitlements, resources} = appTarget;
const textFonts = listFonts('../src/assets/fonts');
const iconFonts = listFonts(
  '../node_modules/@react-native-vector-icons/material-design-icons/fonts',
);
const urlSchemes = info.CFBundleURLTypes.flatMap(
  urlType => urlType.CFBundleURLSchemes,
);

test('bundles the text fonts', () => {
  expect(resources).toEqual(expect.arrayContaining(textFonts));
});

test('registers the text and icon fonts', () => {
  const fileNames = [...textFonts, ...iconFonts].map(filePath =>
    path.basename(filePath),
  );

  expect(new Set(info.UIAppFonts)).toEqual(new Set(fileNames));
});

test('defines the scene delegate that Info.plist names', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, className] = scene.UISceneDelegateClassName.split(
    '$(PRODUCT_MODULE_NAME).',
  );

  expect(readSources(appTarget)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('registers the scheme of the Scan link', () => {
  const [, scheme] = readText('Foxleaf/DeepLinks.swift').match(
    /"(\w+):\/\/scan"/,
  );

  expect(urlSchemes).toContain(scheme);
});

test('registers the Google sign-in scheme from .env', () => {
  expect(urlSchemes).toContain('$(GOOGLE_IOS_URL_SCHEME)');
});

test('has the Sign in with Apple entitlement', () => {
  expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
});

test('has a usage description for the camera only', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(keys).toEqual(['NSCameraUsageDescription']);
});

test('omits the disk space calls of react-native-file-access', () => {
  expect(readText('Podfile')).toContain('$RNFANoPrivacyAPI = true');
});

test('has a 1024-pixel icon without an alpha channel', () => {
  const icon = fs.readFileSync(
    resolvePath('Foxleaf/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  expect({
    width: icon.readUInt32BE(16),
    height: icon.readUInt32BE(20),
    colorType: icon.readUInt8(25),
  }).toEqual({width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB});
});
