const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var documentsDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsDirectory.setResourceValues(resourceValues)`;

/**
 * Keeps the photos of incident drafts out of iOS backups. They are in Documents because iOS may clear
 * Caches, and expo-file-system has no option for the exclusion.
 */
module.exports = function withDocumentsExcludedFromBackup(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'rosella-backup-exclusion',
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};
