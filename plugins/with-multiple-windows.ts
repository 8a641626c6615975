import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import {
    AndroidConfig,
    type ConfigPlugin,
    IOSConfig,
    withAndroidManifest,
    withDangerousMod,
    withInfoPlist,
    withPlugins,
} from 'expo/config-plugins';

const WINDOW_ACTIVITY_TYPE = 'app.bowerbird.window';
const SCENE_DELEGATE_FILE_NAME = 'SceneDelegate.swift';

const withMultipleScenes: ConfigPlugin = (config) =>
    withInfoPlist(config, (modConfig) => {
        const infoPlist = modConfig.modResults;
        infoPlist.UIApplicationSceneManifest = {
            ...(infoPlist.UIApplicationSceneManifest as object),
            UIApplicationSupportsMultipleScenes: true,
        };
        infoPlist.NSUserActivityTypes = [WINDOW_ACTIVITY_TYPE];
        return modConfig;
    });

/** Replaces the template's empty subclass of `ExpoAppSceneDelegate`. */
const withSceneDelegate: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'ios',
        async (modConfig) => {
            const { projectRoot } = modConfig.modRequest;
            await copyFile(
                path.join(projectRoot, 'plugins', SCENE_DELEGATE_FILE_NAME),
                path.join(IOSConfig.Paths.getSourceRoot(projectRoot), SCENE_DELEGATE_FILE_NAME)
            );
            return modConfig;
        },
    ]);

const withResizableActivity: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
        activity.$['android:resizeableActivity'] = 'true';
        return modConfig;
    });

/** Any number of windows on iPad and Mac, and one resizable window on Android. */
const withMultipleWindows: ConfigPlugin = (config) =>
    withPlugins(config, [withMultipleScenes, withSceneDelegate, withResizableActivity]);

export default withMultipleWindows;
