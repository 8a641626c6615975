import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import identifiers from '@/identifiers.json';
import { resolveLinkedModules } from './autolinking';
import { type GeneratedProject, generateProject } from './generated-project';
import { ANDROID_SHEET_DIRECTORY, findMatches, PROJECT_DIRECTORY } from './project-files';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

let project: GeneratedProject;
let appManifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
    project = generateProject('android');
    appManifest = await readAndroidManifestAsync(
        project.getPath('android/app/src/main/AndroidManifest.xml')
    );
});

afterAll(() => project.deleteFiles());

async function readShareActivity(): Promise<AndroidConfig.Manifest.ManifestActivity | undefined> {
    const { manifest } = await readAndroidManifestAsync(
        path.join(PROJECT_DIRECTORY, ANDROID_SHEET_DIRECTORY, 'AndroidManifest.xml')
    );
    return manifest.application?.[0]?.activity?.[0];
}

/** Merges the permissions of the app and its Expo modules, as Gradle does. */
async function getMergedPermissions(): Promise<string[]> {
    const moduleManifests = await Promise.all(
        resolveLinkedModules('android')
            .flatMap((module) => module.projects ?? [])
            .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
            .filter(existsSync)
            .map(readAndroidManifestAsync)
    );
    const declarations = [appManifest, ...moduleManifests].flatMap(
        ({ manifest }) => manifest['uses-permission']?.map((element) => element.$) ?? []
    );
    const removedNames = declarations
        .filter((declaration) => declaration['tools:node'] === 'remove')
        .map((declaration) => declaration['android:name']);
    const names = new Set(declarations.map((declaration) => declaration['android:name']));
    return [...names].filter((name) => !removedNames.includes(name)).sort();
}

describe('the share Activity', () => {
    test('receives text, images, videos and selected text', async () => {
        const intentFilters = (await readShareActivity())?.['intent-filter'] ?? [];

        const mimeTypesByAction = intentFilters.map((filter) => [
            filter.action?.[0]?.$['android:name'],
            filter.data?.map((data) => data.$['android:mimeType']),
        ]);

        expect(Object.fromEntries(mimeTypesByAction)).toEqual({
            'android.intent.action.SEND': ['text/plain', 'image/*', 'video/*'],
            'android.intent.action.SEND_MULTIPLE': ['image/*', 'video/*'],
            'android.intent.action.PROCESS_TEXT': ['text/plain'],
        });
    });

    test("stays out of Recents and out of the app's task", async () => {
        expect((await readShareActivity())?.$).toMatchObject({
            'android:excludeFromRecents': 'true',
            'android:exported': 'true',
            'android:taskAffinity': '',
        });
    });
});

describe('the app', () => {
    test('has the configured application id', () => {
        expect(project.readFile('android/app/build.gradle')).toContain(
            `applicationId '${identifiers.applicationId}'`
        );
    });

    test('declares no unused permission', async () => {
        expect(await getMergedPermissions()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.INTERNET',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.VIBRATE',
        ]);
    });

    test("removes ML Kit's metrics uploader", () => {
        const { service = [], receiver = [] } =
            AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);

        const removedNames = [...service, ...receiver]
            .filter(({ $ }) => 'tools:node' in $ && $['tools:node'] === 'remove')
            .map(({ $ }) => $['android:name']);

        expect(appManifest.manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
        expect(removedNames).toEqual([
            'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
            'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
            'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
        ]);
    });

    test("requires the API level of ML Kit's Prompt API", () => {
        expect(project.readFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
    });

    test('has a resizable window', () => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(appManifest);

        expect(activity.$['android:resizeableActivity']).toBe('true');
    });

    test('dispatches pointer events', () => {
        const packagePath = identifiers.applicationId.replaceAll('.', '/');

        expect(
            project.readFile(`android/app/src/main/java/${packagePath}/MainApplication.kt`)
        ).toContain('dispatchPointerEvents = true');
    });

    test('may load plain http pages', () => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);

        expect(application.$['android:usesCleartextTraffic']).toBe('true');
    });

    test.each([
        ['android:fullBackupContent', 'full-backup-content'],
        ['android:dataExtractionRules', 'cloud-backup'],
    ])('limits the cloud backup to auto-backup/ in %s', (attribute, elementName) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
        const resourcePath = application.$[attribute]?.replace('@', '');
        const rules = project.readFile(`android/app/src/main/res/${resourcePath}.xml`);

        const [, cloudRules = ''] = rules.split(new RegExp(`</?${elementName}>`));

        expect(findMatches(cloudRules, /<include [^>]*path="(.*?)"/g)).toEqual(['auto-backup/']);
    });
});
