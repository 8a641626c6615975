import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/**
 * The call does nothing once a scene has started React Native. The application state cannot
 * replace the delay: under the scene life cycle it is `.background` during every launch. In a
 * development build, Expo's launcher starts React Native.
 */
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 3) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }
#endif`;

/**
 * Runs the JavaScript bundle when iOS launches the app for its background task. Expo's template
 * starts React Native only when a scene connects, and such a launch connects none.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
    withAppDelegate(config, (modConfig) => {
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            src: modConfig.modResults.contents,
            newSrc: START_WITHOUT_SCENE,
            anchor: /reactNativeFactory = factory/,
            offset: 1,
            tag: 'background-launch',
            comment: '//',
        }).contents;
        return modConfig;
    });

export default withBackgroundLaunch;
