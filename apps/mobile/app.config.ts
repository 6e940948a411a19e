import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'School Transport',
  slug: 'school-transport',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
