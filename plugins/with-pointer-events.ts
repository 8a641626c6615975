import {
    type ConfigPlugin,
    withAppDelegate,
    withMainApplication,
    withPlugins,
} from 'expo/config-plugins';

function insertLineAfter(source: string, anchor: string, line: string): string {
    if (source.includes(line)) return source;
    if (!source.includes(anchor)) throw new Error(`The generated source lacks "${anchor}"`);
    return source.replace(anchor, `${anchor}\n    ${line}`);
}

const withIosPointerEvents: ConfigPlugin = (config) =>
    withAppDelegate(config, (modConfig) => {
        modConfig.modResults.contents = insertLineAfter(
            modConfig.modResults.contents,
            'let delegate = ReactNativeDelegate()',
            'RCTSetDispatchW3CPointerEvents(true)'
        );
        return modConfig;
    });

const withAndroidPointerEvents: ConfigPlugin = (config) =>
    withMainApplication(config, (modConfig) => {
        modConfig.modResults.contents = insertLineAfter(
            modConfig.modResults.contents,
            'super.onCreate()',
            'com.facebook.react.config.ReactFeatureFlags.dispatchPointerEvents = true'
        );
        return modConfig;
    });

/** React Native reports a hovering pointer only as pointer events, which are off by default. */
const withPointerEvents: ConfigPlugin = (config) =>
    withPlugins(config, [withIosPointerEvents, withAndroidPointerEvents]);

export default withPointerEvents;
