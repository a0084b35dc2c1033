const { name, slug, scheme, version, userInterfaceStyle, platforms } = require('../app.config')

module.exports = { name, slug, scheme, version, userInterfaceStyle, platforms: [...platforms, 'web'] }
