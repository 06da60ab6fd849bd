const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the `aps-environment` entitlement that expo-notifications adds; the reminder is a local
 * notification. Mods run in reverse order, so app.json lists this plugin before that one.
 */
module.exports = function withoutPushEntitlement(config) {
	return withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults['aps-environment'];
		return entitlementsConfig;
	});
};
