const { getDefaultConfig } = require('expo/metro-config');
const { withAppStyles } = require('./theme/with-app-styles');

module.exports = withAppStyles(getDefaultConfig(__dirname));
