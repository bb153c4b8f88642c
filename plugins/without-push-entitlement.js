const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for Apple's push entitlement, which a local reminder does not need.
 * Plugins change a file in reverse order, so app.json lists this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
