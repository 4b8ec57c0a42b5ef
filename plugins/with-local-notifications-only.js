const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * expo-notifications always adds the remote push entitlement. The app raises
 * only local notifications, which need none. Config mods run in reverse order,
 * so this plugin must be listed before expo-notifications.
 */
module.exports = function withLocalNotificationsOnly(expoConfig) {
  return withEntitlementsPlist(expoConfig, (config) => {
    delete config.modResults['aps-environment']
    return config
  })
}
