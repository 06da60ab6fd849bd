const TRANSFORMED_PACKAGE_PREFIXES = [
	'react-native',
	'@react-native',
	'expo',
	'@expo',
	'standard-navigation',
	'@rn-primitives',
	'@shopify/react-native-skia',
];

function createProject(platform) {
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		testMatch: ['**/*.test.js?(x)'],
		testEnvironment: '<rootDir>/test/setup/SkiaEnvironment.js',
		resolver: 'react-native-worklets/jest/resolver.js',
		setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
		setupFilesAfterEnv: [
			'<rootDir>/test/setup/mockNativeModules.js',
			'<rootDir>/test/setup/failOnConsole.js',
		],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/test/setup/emptyModule.js',
			'^@/(.*)$': '<rootDir>/$1',
			'^lucide-react-native/icons/(.*)$':
				'<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
		},
		// `supportsReactCompiler` makes tests run the same memoized components as the app.
		transform: {
			'\\.[jt]sx?$': [
				'babel-jest',
				{ caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
			],
		},
		transformIgnorePatterns: [
			`/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
			'/node_modules/react-native-reanimated/plugin/',
			'/node_modules/@react-native/babel-preset/',
		],
	};
}

module.exports = {
	projects: [createProject('ios'), createProject('android')],
	testTimeout: 120000,
	workerIdleMemoryLimit: '2GB',
};
