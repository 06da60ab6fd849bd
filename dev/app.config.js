const { expo } = require('../app.json');

// Only fields without file paths carry over, because this directory is its own project root.
const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
	name,
	slug,
	version,
	scheme,
	orientation,
	userInterfaceStyle,
	experiments,
	platforms: [...expo.platforms, 'web'],
	ios: { bundleIdentifier: expo.ios.bundleIdentifier },
	android: { package: expo.android.package },
	extra: { router: { sitemap: false } },
};
