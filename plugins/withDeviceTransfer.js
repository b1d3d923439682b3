const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

async function copyRules(config) {
  const resourceDirectory = path.join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  await cp(
    path.join(__dirname, `${RULES_NAME}.xml`),
    path.join(resourceDirectory, `${RULES_NAME}.xml`),
  );
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return config;
}

/** Lets Android's device-to-device transfer carry the records, without secrets or notifications. */
module.exports = function withDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
};
