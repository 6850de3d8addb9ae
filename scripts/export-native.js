// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs no native SDK.
import { expo, run } from './run.js';

// On Linux, Hermes' compiler is shipped for x64 only.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
run(...expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/native', ...flags]));
