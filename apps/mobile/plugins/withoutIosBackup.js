const { withAppDelegate } = require('expo/config-plugins');

// The diary lies in Documents, which iCloud backs up unless told otherwise. Its key never leaves the
// device, so a restored copy could not be opened anyway.
const EXCLUDE_DOCUMENTS = `
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)
`;

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents))
      throw new Error('AppDelegate has no launch method to add the backup exclusion to');
    if (!contents.includes(EXCLUDE_DOCUMENTS))
      mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_DOCUMENTS}`);
    return mod;
  });
