const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

/**
 * Once a rule set has an include, Android backs up nothing else. That leaves out secure storage,
 * whose encryption key cannot leave the phone. expo-sqlite keeps databases in files/SQLite.
 */
const RULES = { include: [{ $: { domain: 'file', path: 'SQLite' } }] };

const RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': RULES },
  },
  // Android 12 and later.
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': [RULES], 'device-transfer': [RULES] } },
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeResources(config) {
  const directory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  for (const { name, xml } of RESOURCES) {
    await XML.writeXMLAsync({ path: path.join(directory, 'xml', `${name}.xml`), xml });
  }
  return config;
}

/**
 * Includes the SQLite database in Android's cloud backup and device-to-device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, addManifestAttributes);
  return withDangerousMod(configWithManifest, ['android', writeResources]);
};
