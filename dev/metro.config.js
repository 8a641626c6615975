require('./server/node-20-polyfills');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');
const { withAppStyles } = require('../theme/with-app-styles');

const { handlePreviewRequest } = tsx.require('./server/preview-routes.ts', __filename);

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
    handlePreviewRequest(request, response, (error) =>
        error ? next(error) : metroMiddleware(request, response, next)
    );

module.exports = withAppStyles(config);
