module.exports = () => globalThis.endRun();
