const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    do {
      var documentsURL = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("isExcludedFromBackup was not set on Documents: %@", error.localizedDescription)
    }`;

function addBackupExclusion(config) {
  const { contents } = CodeGenerator.mergeContents({
    tag: 'documents-backup-exclusion',
    src: config.modResults.contents,
    newSrc: SWIFT_SOURCE,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: '//',
  });
  config.modResults.contents = contents;
  return config;
}

/**
 * Excludes the Documents directory, which holds the attachments of drafts, from iOS backups.
 * Remove it when expo-file-system can set `isExcludedFromBackup`.
 */
module.exports = function withDocumentsBackupExclusion(config) {
  return withAppDelegate(config, addBackupExclusion);
};
