const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const ios = resolve(__dirname, process.env.FIREBASE_IOS_FILE ?? 'GoogleService-Info.plist');
const android = resolve(__dirname, process.env.FIREBASE_ANDROID_FILE ?? 'google-services.json');

if (existsSync(ios) !== existsSync(android)) {
  throw new Error(`Crash reports need both Firebase files, or neither: ${ios} and ${android}`);
}

/** Null for a build without Firebase, whose native half would crash at start without these files. */
exports.firebaseFiles = existsSync(ios) ? { ios, android } : null;
