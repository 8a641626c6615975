const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
    type: 'share',
    name: 'ShareExtension',
    displayName: config.name,
    // InboxDirectory.swift derives the App Group by removing this suffix.
    bundleIdentifier: '.share',
    deploymentTarget: '16.4',
    entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
