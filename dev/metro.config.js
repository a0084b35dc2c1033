const { getDefaultConfig } = require('expo/metro-config')
const { dirname } = require('node:path')

const releaseConfig = require('../metro.config')

// Expo's development server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }))
  return resolvers
}

const config = getDefaultConfig(__dirname)
config.watchFolders = [dirname(__dirname)]
config.resolver.assetExts.push('seed', 'wasm')
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions

module.exports = config
