// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs no native SDK.
import { EXPO_SETTINGS, ROOT, run } from './run.js';

// Hermes' compiler is shipped for x64 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ' --no-bytecode' : '';
run(`npx expo export --platform ios --platform android --output-dir .expo/native${bytecode}`, {
  cwd: `${ROOT}frontend`,
  env: EXPO_SETTINGS,
});
