const { expo } = require('../app.json');

// Plugins and icons name files relative to the root, and only a native build uses them.
const { plugins, icon, android, ...shared } = expo;

module.exports = { ...shared, platforms: [...expo.platforms, 'web'] };
