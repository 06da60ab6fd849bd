// Generates the native projects in a temporary copy and checks their privacy settings and the
// autolinking of the local modules. It needs neither a network nor a platform SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { isDeepStrictEqual } = require('node:util');

const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

// Libraries add more permissions when Gradle merges their manifests; the blocked ones are removed.
const EXPECTED_PERMISSIONS = [
	'android.permission.INTERNET',
	'android.permission.MODIFY_AUDIO_SETTINGS',
	'android.permission.USE_BIOMETRIC',
	'android.permission.USE_FINGERPRINT',
	'android.permission.VIBRATE',
];
const EXPECTED_BLOCKED_PERMISSIONS = [
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.RECORD_AUDIO',
	'android.permission.SYSTEM_ALERT_WINDOW',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
const EXPECTED_API_CATEGORIES = [
	'NSPrivacyAccessedAPICategoryDiskSpace',
	'NSPrivacyAccessedAPICategoryFileTimestamp',
	'NSPrivacyAccessedAPICategorySystemBootTime',
	'NSPrivacyAccessedAPICategoryUserDefaults',
];

/** @typedef {[name: string, actual: unknown, expected: unknown]} Check */

function runNodeScript(projectDirectory, args) {
	const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
	return execFileSync(process.execPath, args, { cwd: projectDirectory, env, encoding: 'utf8' });
}

function generateNativeProjects(projectDirectory) {
	for (const name of PREBUILD_INPUTS) {
		const destination = path.join(projectDirectory, name);
		fs.cpSync(path.join(ROOT_DIRECTORY, name), destination, { recursive: true });
	}
	const dependencyDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
	fs.symlinkSync(dependencyDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
	runNodeScript(projectDirectory, [EXPO_CLI_PATH, 'prebuild', '--no-install']);
}

/** @returns {Promise<Check[]>} */
async function listAndroidChecks(projectDirectory) {
	const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
	const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
	const [application] = manifest.application;
	const listPermissions = (isBlocked) =>
		manifest['uses-permission']
			.filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
			.map(({ $ }) => $['android:name'])
			.sort();
	const metadataNames = application['meta-data'].map(({ $ }) => $['android:name']);
	const iconName = 'expo.modules.notifications.default_notification_icon';

	return [
		['android:allowBackup', application.$['android:allowBackup'], 'false'],
		['Android permissions', listPermissions(false), EXPECTED_PERMISSIONS],
		['Blocked Android permissions', listPermissions(true), EXPECTED_BLOCKED_PERMISSIONS],
		['Android services', application.service ?? [], []],
		['Android notification icon is set', metadataNames.includes(iconName), true],
	];
}

/** @returns {Check[]} */
function listIosChecks(projectDirectory) {
	const readText = (name) => fs.readFileSync(path.join(projectDirectory, 'ios', name), 'utf8');
	const readPlist = (name) => plist.parse(readText(`Evenday/${name}`));
	const info = readPlist('Info.plist');
	const privacy = readPlist('PrivacyInfo.xcprivacy');
	const usageDescriptionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
	const apiCategories = privacy.NSPrivacyAccessedAPITypes.map(
		(apiType) => apiType.NSPrivacyAccessedAPIType,
	);
	const podfileProperties = JSON.parse(readText('Podfile.properties.json'));

	return [
		['iOS entitlements', Object.keys(readPlist('Evenday.entitlements')), []],
		['iOS usage descriptions', usageDescriptionKeys, ['NSFaceIDUsageDescription']],
		['UIBackgroundModes', info.UIBackgroundModes ?? [], []],
		['ITSAppUsesNonExemptEncryption', info.ITSAppUsesNonExemptEncryption, false],
		// This key would move MMKV's files out of the directory that is excluded from backups.
		['AppGroupIdentifier', info.AppGroupIdentifier, undefined],
		['NSPrivacyTracking', privacy.NSPrivacyTracking, false],
		['NSPrivacyCollectedDataTypes', privacy.NSPrivacyCollectedDataTypes, []],
		['NSPrivacyAccessedAPITypes', apiCategories.sort(), EXPECTED_API_CATEGORIES],
		['ios.deploymentTarget', podfileProperties['ios.deploymentTarget'], '16.4'],
	];
}

/** @returns {Check[]} */
function listAutolinkingChecks(projectDirectory) {
	const resolveModules = (platform) => {
		const args = [AUTOLINKING_CLI_PATH, 'resolve', '--platform', platform, '--json'];
		const { modules } = JSON.parse(runNodeScript(projectDirectory, args));
		return Object.fromEntries(modules.map((module) => [module.packageName, module]));
	};
	const apple = resolveModules('apple');
	const android = resolveModules('android');

	return [
		[
			'Autolinked store-billing classes on iOS',
			apple['store-billing']?.modules.map((module) => module.class),
			['StoreBillingModule'],
		],
		[
			'Autolinked store-billing classes on Android',
			android['store-billing']?.projects[0].modules.map((module) => module.classifier),
			['app.evenday.storebilling.StoreBillingModule'],
		],
		[
			'Autolinked backup-exclusion subscribers',
			apple['backup-exclusion']?.appDelegateSubscribers,
			['BackupExclusionSubscriber'],
		],
	];
}

async function checkNativeConfig() {
	const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenday-prebuild-'));
	try {
		generateNativeProjects(projectDirectory);
		const checks = [
			...(await listAndroidChecks(projectDirectory)),
			...listIosChecks(projectDirectory),
			...listAutolinkingChecks(projectDirectory),
		];
		const failures = checks.filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected));
		for (const [name, actual, expected] of failures) {
			console.error(`${name}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
		}
		console.log(`${checks.length - failures.length} of ${checks.length} native checks passed.`);
		process.exitCode = failures.length > 0 ? 1 : 0;
	} finally {
		fs.rmSync(projectDirectory, { recursive: true, force: true });
	}
}

checkNativeConfig();
