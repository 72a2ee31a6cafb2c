const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of CHROMIUM_PATH if it is set, otherwise that of the first Chromium on PATH. */
function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium not found (tried: ${candidates.join(', ')}). Install it on PATH, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

module.exports = {findChromium};
