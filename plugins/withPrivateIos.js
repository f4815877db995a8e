const {
  CodeGenerator,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `    // File operations can reset this flag, so it is set at every launch.
    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the documents folder from backups: %@", error.localizedDescription)
    }`;

function withoutCloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    // This throws if a new template no longer has the anchor.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'exclude-documents-from-backup',
      comment: '//',
    }).contents;
    return mod;
  });
}

function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

function withoutBackgroundModes(config) {
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
}

/** Must be listed first: the first plugin runs last, after those whose additions it removes. */
module.exports = function withPrivateIos(config) {
  return withPlugins(config, [withoutCloudBackup, withoutPush, withoutBackgroundModes]);
};
