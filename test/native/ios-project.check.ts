import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { LANGUAGE_TAGS } from '@/app.config';
import identifiers from '@/identifiers.json';
import { type GeneratedProject, generateProject } from './generated-project';
import { readProjectFile } from './project-files';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

let project: GeneratedProject;

beforeAll(() => {
    project = generateProject('ios');
});

afterAll(() => project.deleteFiles());

function readPlist(relativePath: string) {
    return plist.parse(project.readFile(relativePath));
}

function openXcodeProject(): XcodeProject {
    return XcodeProject.open(project.getPath('ios/Bowerbird.xcodeproj/project.pbxproj'));
}

function getTarget(name: string): PBXNativeTarget {
    const { targets } = openXcodeProject().rootObject.props;
    const target = targets.find((candidate) => candidate.props.name === name);
    if (!PBXNativeTarget.is(target)) throw new Error(`The Xcode project has no target ${name}`);
    return target;
}

function getBuildSettings(targetName: string) {
    return getTarget(targetName).getDefaultConfiguration().props.buildSettings;
}

describe('the share extension', () => {
    test('has the name of the app and an identifier under it', () => {
        expect(getBuildSettings('ShareExtension')).toMatchObject({
            INFOPLIST_KEY_CFBundleDisplayName: 'Bowerbird',
            PRODUCT_BUNDLE_IDENTIFIER: `${identifiers.applicationId}.share`,
        });
    });

    test('is embedded in the app', () => {
        const embeddedPaths = getTarget('Bowerbird')
            .props.buildPhases.filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
            .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));

        expect(embeddedPaths).toContain('ShareExtension.appex');
    });

    test('bundles no JavaScript', () => {
        const phaseTypes = getTarget('ShareExtension').props.buildPhases.map((phase) => phase.isa);

        expect(phaseTypes).not.toContain('PBXShellScriptBuildPhase');
    });

    test('activates for links, pages, text, images and videos', () => {
        const { NSExtension } = readPlist(
            `ios/${getBuildSettings('ShareExtension').INFOPLIST_FILE}`
        );

        // The counts exceed the file limit, so that the sheet can explain that limit.
        expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
            NSExtensionActivationDictionaryVersion: 2,
            NSExtensionActivationSupportsImageWithMaxCount: 10_000,
            NSExtensionActivationSupportsMovieWithMaxCount: 10_000,
            NSExtensionActivationSupportsText: true,
            NSExtensionActivationSupportsWebPageWithMaxCount: 1,
            NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        });
    });

    test('has the languages of the app as localizations', () => {
        expect(openXcodeProject().rootObject.props.knownRegions).toEqual(
            expect.arrayContaining(LANGUAGE_TAGS)
        );
    });
});

test.each(['Bowerbird', 'ShareExtension'])('%s is entitled to the App Group', (targetName) => {
    const entitlements = readPlist(`ios/${getBuildSettings(targetName).CODE_SIGN_ENTITLEMENTS}`);

    expect(entitlements[APP_GROUPS_KEY]).toEqual([`group.${identifiers.applicationId}`]);
});

describe('the app', () => {
    test('is entitled to its iCloud Drive container', () => {
        const containerIds = [`iCloud.${identifiers.applicationId}`];

        expect(
            readPlist(`ios/${getBuildSettings('Bowerbird').CODE_SIGN_ENTITLEMENTS}`)
        ).toMatchObject({
            'com.apple.developer.icloud-container-identifiers': containerIds,
            'com.apple.developer.icloud-services': ['CloudDocuments'],
            'com.apple.developer.ubiquity-container-identifiers': containerIds,
        });
    });

    test('supports several scenes, each with our delegate', () => {
        expect(readPlist('ios/Bowerbird/Info.plist').UIApplicationSceneManifest).toMatchObject({
            UIApplicationSupportsMultipleScenes: true,
            UISceneConfigurations: {
                UIWindowSceneSessionRoleApplication: [
                    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
                ],
            },
        });
        expect(project.readFile('ios/Bowerbird/SceneDelegate.swift')).toBe(
            readProjectFile('plugins/SceneDelegate.swift')
        );
    });

    test('declares the activity type that opens a window', () => {
        const [activityType] = readPlist('ios/Bowerbird/Info.plist').NSUserActivityTypes;

        expect(readProjectFile('modules/window-manager/ios/WindowManagerModule.swift')).toContain(
            `"${activityType}"`
        );
    });

    test('dispatches pointer events', () => {
        expect(project.readFile('ios/Bowerbird/AppDelegate.swift')).toContain(
            'RCTSetDispatchW3CPointerEvents(true)'
        );
    });

    test('may load plain http pages', () => {
        expect(readPlist('ios/Bowerbird/Info.plist').NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: true,
        });
    });

    test('may run its background task', () => {
        expect(readPlist('ios/Bowerbird/Info.plist')).toMatchObject({
            UIBackgroundModes: expect.arrayContaining(['processing']),
            BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
        });
    });

    test('starts React Native in a launch without a scene', () => {
        expect(project.readFile('ios/Bowerbird/AppDelegate.swift')).toContain(
            'factory.rootViewFactory.initializeReactHost('
        );
    });

    test('declares no unused permission', () => {
        const keys = Object.keys(readPlist('ios/Bowerbird/Info.plist'));

        // A build phase of expo-dev-launcher removes the local network key from release builds.
        expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
    });

    test('declares no tracking and no collected data', () => {
        expect(readPlist('ios/Bowerbird/PrivacyInfo.xcprivacy')).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: [],
        });
    });
});
