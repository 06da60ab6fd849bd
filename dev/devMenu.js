import { DevSettings } from 'react-native';

import { SWITCHES } from './switches';

/** Adds one item to React Native's dev menu for each value of each switch. */
export function addDevMenuItems(services) {
	for (const [name, { values, requiresReload, apply }] of Object.entries(SWITCHES)) {
		for (const value of values) {
			DevSettings.addMenuItem(`Set ${name}: ${value}`, () => {
				apply(services, value);
				if (requiresReload) DevSettings.reload();
			});
		}
	}
}
