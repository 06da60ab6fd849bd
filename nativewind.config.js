const path = require('node:path');

// The options of `withNativeWind`, shared by the production and dev Metro configurations.
module.exports = {
	input: path.join(__dirname, 'global.css'),
	configPath: path.join(__dirname, 'tailwind.config.js'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
};
