const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import only from its own tier and from the tiers after it.
const IMPORT_TIERS = [
	['app'],
	['components'],
	['hooks'],
	['context'],
	['repositories'],
	['schemas', 'lib'],
	['constants'],
];
const NON_PRODUCT_DIRECTORIES = ['dev', 'test', 'scripts'];
const TEST_FILES = ['**/__tests__/**', 'test/**', '**/*.bench.js'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'react-native-calendars'].map(
	(name) => ({
		name,
		message: 'Import the single module by its path; the package index enlarges the bundle.',
	}),
);
const IMPURE_IMPORTS = {
	regex: '^(react|react-native.*|expo.*|@react-native.*|nativewind)(/.*)?$',
	message: 'This layer is pure JavaScript and must run without React or native modules.',
};
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Use the @/ alias for other directories.' };

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
	const directionPattern = {
		regex: `^(@|\\.)/(${forbiddenDirectories.join('|')})/`,
		message: 'This import runs against the direction in docs/architecture.md.',
	};
	return {
		files,
		ignores: TEST_FILES,
		rules: {
			'no-restricted-imports': [
				'error',
				{ paths: BARREL_IMPORTS, patterns: [directionPattern, PARENT_IMPORTS, ...extraPatterns] },
			],
		},
	};
}

const PURE_DIRECTORIES = ['repositories', 'schemas', 'lib'];
const tierConfigs = IMPORT_TIERS.flatMap((tier, tierIndex) =>
	tier.map((directory) =>
		restrictImports(
			[`${directory}/**`],
			[
				...IMPORT_TIERS.slice(0, tierIndex).flat(),
				...NON_PRODUCT_DIRECTORIES,
				'services',
				'modules',
			],
			PURE_DIRECTORIES.includes(directory) ? [IMPURE_IMPORTS] : [],
		),
	),
);

const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';
const productConfig = {
	files: ['*.jsx', 'index.js', 'services/**', ...IMPORT_TIERS.flat().map((name) => `${name}/**`)],
	ignores: TEST_FILES,
	rules: {
		'no-console': 'error',
		'no-restricted-globals': [
			'error',
			...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
				name,
				message: 'The app makes no network request.',
			})),
		],
		'no-restricted-properties': [
			'error',
			...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
				(property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
			),
			...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
		],
		'no-restricted-syntax': [
			'error',
			{ selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
		],
	},
};

module.exports = defineConfig([
	{ ignores: ['dist/', 'coverage/', 'ios/', 'android/', '**/.expo/'] },
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
		rules: {
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'import/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '@/**', group: 'internal' }],
					pathGroupsExcludedImportTypes: [],
					alphabetize: { order: 'asc', caseInsensitive: true },
					'newlines-between': 'always',
				},
			],
		},
	},
	...tierConfigs,
	restrictImports(['index.js', '*.jsx'], NON_PRODUCT_DIRECTORIES),
	restrictImports(
		['services/**'],
		[...NON_PRODUCT_DIRECTORIES, 'app', 'components', 'hooks', 'context', 'repositories'],
	),
	productConfig,
	{ files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
	{
		files: ['**/*.config.js', 'scripts/**', 'plugins/**'],
		languageOptions: { globals: globals.node },
	},
]);
