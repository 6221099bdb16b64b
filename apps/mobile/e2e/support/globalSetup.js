const { globalSetup: startDetox } = require('detox/runners/jest');

const startServer = require('../../test/globalSetup.js');

module.exports = async function setUp(config) {
  await startDetox();
  await startServer(config);
};
