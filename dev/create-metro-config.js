const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

/** The Metro configuration of a dev entry: the app's own, with the repository as a watch folder. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [path.resolve(__dirname, '..')]
  config.resolver.assetExts.push('tflite')
  return config
}
