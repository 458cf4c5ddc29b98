import fs from 'node:fs';
import {
  appTarget,
  extensionTargets,
  listFiles,
  objectIds,
  readPropertyList,
  readSources,
  readText,
  referencedFiles,
  resolvePath,
  targets,
} from './xcodeProject';

const EXTENSION_SUPERCLASSES = {
  'com.apple.deviceactivity.monitor-extension': 'DeviceActivityMonitor',
  'com.apple.ManagedSettings.shield-action-service': 'ShieldActionDelegate',
  'com.apple.ManagedSettingsUI.shield-configuration-service':
    'ShieldConfigurationDataSource',
};

const isSourceFile = filePath => /\.(swift|mm)$/.test(filePath);

describe('the project', () => {
  test('defines every object that it references', () => {
    const referencedIds = readText('Foxleaf.xcodeproj/project.pbxproj').match(
      /\b[0-9A-F]{24}\b/g,
    );

    expect(new Set(referencedIds)).toEqual(new Set(objectIds));
  });

  test('references only files that exist', () => {
    const missingFiles = referencedFiles.filter(
      filePath => !fs.existsSync(resolvePath(filePath)),
    );

    expect(missingFiles).toEqual([]);
  });

  test('compiles every source file in a target', () => {
    const sourceFiles = ['Shared', ...targets.map(target => target.name)]
      .flatMap(listFiles)
      .filter(isSourceFile);

    expect(new Set(targets.flatMap(target => target.sources))).toEqual(
      new Set(sourceFiles),
    );
  });

  test('has one target for each extension point', () => {
    const extensionPoints = extensionTargets.map(
      target => target.info.NSExtension.NSExtensionPointIdentifier,
    );

    expect(extensionPoints).toEqual(Object.keys(EXTENSION_SUPERCLASSES));
  });

  test('has the deployment target of the Podfile', () => {
    const [, version] = readText('Podfile').match(/platform :ios, '(.+)'/);

    expect(readText('Config.xcconfig')).toContain(
      `IPHONEOS_DEPLOYMENT_TARGET = ${version}\n`,
    );
  });

  // A later position makes Xcode report a dependency cycle.
  test('embeds the extensions right after copying resources', () => {
    const {phaseTypes} = appTarget;

    expect(phaseTypes.indexOf('PBXCopyFilesBuildPhase')).toBe(
      phaseTypes.indexOf('PBXResourcesBuildPhase') + 1,
    );
  });
});

describe.each(targets)('target $name', target => {
  const manifestPath = `${target.name}/PrivacyInfo.xcprivacy`;

  test('has the same settings in Debug and Release', () => {
    expect(target.debugSettings).toEqual(target.releaseSettings);
  });

  test('has the Family Controls entitlement', () => {
    expect(target.entitlements['com.apple.developer.family-controls']).toBe(
      true,
    );
  });

  test('belongs to the App Group that the code opens', () => {
    const [, identifier] = readText('Shared/AppGroup.swift').match(
      /identifier = "(.+)"/,
    );

    expect(
      target.entitlements['com.apple.security.application-groups'],
    ).toEqual([identifier]);
  });

  test('bundles a privacy manifest', () => {
    expect(target.resources).toContain(manifestPath);
  });

  test('declares no tracking', () => {
    expect(readPropertyList(manifestPath).NSPrivacyTracking).toBe(false);
  });

  test('links EnforcementCore if and only if it imports it', () => {
    expect(target.libraries.includes('EnforcementCore')).toBe(
      readSources(target).includes('import EnforcementCore'),
    );
  });

  test('compiles every shared file whose declarations it uses', () => {
    const source = readSources(target);

    const undefinedNames = listFiles('Shared')
      .filter(isSourceFile)
      .filter(filePath => !target.sources.includes(filePath))
      .flatMap(
        filePath =>
          readText(filePath).match(/(?<=^(struct|enum|func) )\w+/gm) ?? [],
      )
      .filter(name => source.includes(name));

    expect(undefinedNames).toEqual([]);
  });

  test('bundles every image and colour that it loads by name', () => {
    const assetPaths = target.resources
      .filter(filePath => filePath.endsWith('.xcassets'))
      .flatMap(listFiles)
      .join('\n');
    const assetNames =
      readSources(target).match(/(?<=UI(Image|Color)\(named: ")\w+/g) ?? [];

    expect(
      assetNames.filter(name => !assetPaths.includes(`/${name}.`)),
    ).toEqual([]);
  });
});

describe.each(extensionTargets)('extension $name', target => {
  test('is a build dependency of the app', () => {
    expect(appTarget.dependencyNames).toContain(target.name);
  });

  test('is embedded in the app', () => {
    expect(appTarget.embeddedProducts).toContain(`${target.name}.appex`);
  });

  test("has a bundle identifier directly under the app's", () => {
    const identifier = target.releaseSettings.PRODUCT_BUNDLE_IDENTIFIER;

    expect(identifier.replace(/\.[\w-]+$/, '')).toBe(
      appTarget.releaseSettings.PRODUCT_BUNDLE_IDENTIFIER,
    );
  });

  test('defines its principal class with the required superclass', () => {
    const {NSExtensionPointIdentifier, NSExtensionPrincipalClass} =
      target.info.NSExtension;
    const [, className] = NSExtensionPrincipalClass.split(
      '$(PRODUCT_MODULE_NAME).',
    );

    expect(readSources(target)).toContain(
      `class ${className}: ${EXTENSION_SUPERCLASSES[NSExtensionPointIdentifier]} {`,
    );
  });

  test('links no pods', () => {
    expect(target.libraries.join()).not.toContain('Pods');
  });
});
