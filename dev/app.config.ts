import type { ExpoConfig } from 'expo/config';

import appJson from '../app/frontend/app.json';

/** The app's config, with its asset paths resolved from this directory. */
const appConfig: ExpoConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('./assets/', '../app/frontend/assets/'),
);

const devConfig: ExpoConfig = {
  ...appConfig,
  name: 'Macrocycle Dev',
  scheme: 'macrocycle-dev',
  // Identifiers of its own keep the demo scenarios away from the data of an installed release.
  ios: { ...appConfig.ios, bundleIdentifier: `${appJson.expo.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appJson.expo.android.package}.dev` },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: appConfig.icon },
  // Route types are generated from a project's own routes directory, which this project lacks.
  experiments: { ...appConfig.experiments, typedRoutes: false },
};

export default devConfig;
