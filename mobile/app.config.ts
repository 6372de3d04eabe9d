import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Petri',
  slug: 'petri',
  scheme: 'petri',
  version: '0.1.0',
  userInterfaceStyle: 'dark',
  web: { output: 'single', lang: 'de' },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
};

export default config;
