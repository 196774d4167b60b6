const { spawnSync } = require('node:child_process');
const path = require('node:path');

/** Runs the Expo CLI offline in the project's root, and exits when it fails. */
function runExpo(cliArguments) {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: path.join(__dirname, '..'),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_FOLDER: 'dev/public',
      },
    },
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

module.exports = { runExpo };
