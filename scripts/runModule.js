// Runs an ES-module script that imports through the `@/` alias, which Node cannot resolve.
// Usage: node [--jitless] scripts/runModule.js <entry> [args]
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { buildSync } = require('esbuild');

const [entryPath, ...entryArguments] = process.argv.slice(2);
if (!entryPath) {
	console.error('Usage: node scripts/runModule.js <entry> [args]');
	process.exit(2);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenday-'));
const bundlePath = path.join(outputDirectory, 'bundle.mjs');
try {
	buildSync({
		entryPoints: [path.resolve(entryPath)],
		outfile: bundlePath,
		tsconfig: path.join(__dirname, '..', 'jsconfig.json'),
		bundle: true,
		format: 'esm',
		platform: 'node',
	});
	// `execArgv` passes flags such as `--jitless` on to the process that runs the bundle.
	const nodeArguments = [...process.execArgv, bundlePath, ...entryArguments];
	process.exitCode = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status ?? 1;
} finally {
	fs.rmSync(outputDirectory, { recursive: true });
}
