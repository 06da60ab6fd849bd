const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Skia's browser build loads these two files; see loadCanvasKit.js.
const CANVASKIT_CONTENT_TYPES = {
	'/canvaskit.js': 'text/javascript',
	'/canvaskit.wasm': 'application/wasm',
};

function serveCanvasKit(nextMiddleware) {
	return (request, response, next) => {
		const contentType = CANVASKIT_CONTENT_TYPES[request.url];
		if (!contentType) return nextMiddleware(request, response, next);
		response.setHeader('Content-Type', contentType);
		fs.createReadStream(require.resolve(`canvaskit-wasm/bin/full${request.url}`)).pipe(response);
	};
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.server.enhanceMiddleware = serveCanvasKit;

module.exports = withNativeWind(config, require('../nativewind.config'));
