/** Loads Skia's WebAssembly build into the browser preview. metro.config.js serves the files. */
export async function loadCanvasKit() {
	await new Promise((resolve, reject) => {
		const script = document.createElement('script');
		Object.assign(script, { src: '/canvaskit.js', onload: resolve, onerror: reject });
		document.head.append(script);
	});
	globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/${name}` });
}
