const { globalTeardown: stopDetox } = require('detox/runners/jest');

const stopServer = require('../../test/globalTeardown.js');

module.exports = async function tearDown() {
  await stopServer();
  await stopDetox();
};
