import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createDevServices } from './createDevServices';
import { addDevMenuItems } from './devMenu';
import { loadCanvasKit } from './loadCanvasKit';
import { addPreviewStyles } from './previewStyles';
import { applyUrlSwitches } from './urlSwitches';

const services = createDevServices();

function registerApp() {
	// Required here because, in a browser, the router reads the URL and Skia reads CanvasKit on load.
	const AppRoot = require('@/AppRoot').default;
	registerRootComponent(() => <AppRoot services={services} />);
}

if (Platform.OS === 'web') {
	applyUrlSwitches(services);
	addPreviewStyles();
	loadCanvasKit().then(registerApp);
} else {
	addDevMenuItems(services);
	registerApp();
}
