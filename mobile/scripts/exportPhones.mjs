// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expo } from './expo.mjs';

// The bytecode compiler is not shipped for Linux on Arm, and a store build compiles for itself.
expo('export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', '.expo/phones');
