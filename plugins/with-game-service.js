const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withInfoPlist, withStringsXml } = require('expo/config-plugins')

const PLAY_GAMES_INIT_PROVIDER = 'com.google.android.gms.games.provider.PlayGamesInitProvider'
const PROJECT_ID_RESOURCE = 'game_services_project_id'
const FRIENDS_USAGE_DESCRIPTION = 'Skipline shows which of your friends you can challenge to a duel.'

/** Parses `daily,weekly,speed`. */
function parseLeaderboardIds(settingName, text) {
  const ids = text.split(',').map(id => id.trim())
  if (ids.length !== 3 || ids.includes(''))
    throw new Error(`${settingName} must list the daily, weekly and speed leaderboard ids, separated by commas, received "${text}"`)
  const [daily, weekly, speed] = ids
  return { daily, weekly, speed }
}

/** A platform without settings is `undefined`. Incomplete settings throw. */
function readSettings({ gameCenterLeaderboardIds, playGamesApplicationId, playGamesClientId, playGamesLeaderboardIds }) {
  if (playGamesLeaderboardIds && !(playGamesApplicationId && playGamesClientId))
    throw new Error('playGamesLeaderboardIds requires playGamesApplicationId and playGamesClientId')
  return {
    ...(gameCenterLeaderboardIds && { gameCenter: { leaderboardIds: parseLeaderboardIds('gameCenterLeaderboardIds', gameCenterLeaderboardIds) } }),
    ...(playGamesLeaderboardIds && { playGames: { leaderboardIds: parseLeaderboardIds('playGamesLeaderboardIds', playGamesLeaderboardIds), serverClientId: playGamesClientId } }),
  }
}

function withGameCenter(expoConfig) {
  const configWithEntitlement = withEntitlementsPlist(expoConfig, (config) => {
    config.modResults['com.apple.developer.game-center'] = true
    return config
  })
  return withInfoPlist(configWithEntitlement, (config) => {
    config.modResults.NSGKFriendListUsageDescription = FRIENDS_USAGE_DESCRIPTION
    return config
  })
}

/** The provider would start the SDK at launch: before the user's consent, and also in a build without an application id. */
function withoutPlayGamesAutoInit(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(AndroidConfig.Manifest.ensureToolsAvailable(config.modResults))
    const otherProviders = (application.provider ?? []).filter(provider => provider.$['android:name'] !== PLAY_GAMES_INIT_PROVIDER)
    application.provider = [...otherProviders, { $: { 'android:name': PLAY_GAMES_INIT_PROVIDER, 'tools:node': 'remove' } }]
    return config
  })
}

/** The id goes through a string resource, because the manifest would read its digits as a number. */
function withPlayGamesApplicationId(expoConfig, applicationId) {
  const configWithResource = withStringsXml(expoConfig, (config) => {
    const item = AndroidConfig.Resources.buildResourceItem({ name: PROJECT_ID_RESOURCE, value: applicationId, translatable: false })
    config.modResults = AndroidConfig.Strings.setStringItem([item], config.modResults)
    return config
  })
  return withAndroidManifest(configWithResource, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'com.google.android.gms.games.APP_ID', `@string/${PROJECT_ID_RESOURCE}`)
    return config
  })
}

/** Sets up modules/skipline-game-service for each platform that has its ids, and passes them to the app as `extra.gameService`. */
module.exports = function withGameService(expoConfig, options = {}) {
  const settings = readSettings(options)
  let config = withoutPlayGamesAutoInit({ ...expoConfig, extra: { ...expoConfig.extra, gameService: settings } })
  if (settings.gameCenter)
    config = withGameCenter(config)
  if (settings.playGames)
    config = withPlayGamesApplicationId(config, options.playGamesApplicationId)
  return config
}
