const { spawn } = require('node:child_process');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const STARTUP_TIMEOUT_MS = 120000;
const REPOSITORY_ROOT = path.join(__dirname, '../..');

function findFreePort() {
	return new Promise((resolve) => {
		const server = net.createServer().listen(0, '127.0.0.1', () => {
			const { port } = server.address();
			server.close(() => resolve(port));
		});
	});
}

async function waitUntilReachable(url) {
	const deadline = Date.now() + STARTUP_TIMEOUT_MS;
	while (!(await fetch(`${url}/status`).catch(() => null))?.ok) {
		if (Date.now() > deadline)
			throw new Error(`${url} did not answer in ${STARTUP_TIMEOUT_MS} ms.`);
		await sleep(500);
	}
}

/** Starts the dev entry point's server on a free port. It stops when this process exits. */
async function startDevServer() {
	const port = await findFreePort();
	const cliPath = require.resolve('expo/bin/cli');
	const server = spawn(process.execPath, [cliPath, 'start', 'dev', '--port', String(port)], {
		cwd: REPOSITORY_ROOT,
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
		stdio: ['ignore', 'ignore', 'inherit'],
	});
	server.unref();
	process.on('exit', () => server.kill());

	const url = `http://localhost:${port}`;
	await waitUntilReachable(url);
	return url;
}

module.exports = { startDevServer };
