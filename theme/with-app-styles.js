const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');

/** Adds the app's NativeWind setup to a Metro config, whatever its project root is. */
function withAppStyles(metroConfig) {
    return withNativeWind(metroConfig, {
        input: path.join(__dirname, '../global.css'),
        configPath: path.join(__dirname, '../tailwind.config.js'),
        // NativeWind's default of 14 would make `p-4` 14 points instead of 16.
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
}

module.exports = { withAppStyles };
