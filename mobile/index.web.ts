import './services/zodWithoutEval';
import './services/sharedChunk';
// Imported here, the frame and Sign-in are part of the first download. Other screens follow when opened.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/index';
import './app/(auth)/sign-in';
import 'expo-router/entry';
