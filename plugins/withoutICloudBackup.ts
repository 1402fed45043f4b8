import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

import { replaceOnce } from './replaceOnce';

const START_OF_LAUNCH = /(?<=didFinishLaunchingWithOptions[^{]*\{\n)/;

const EXCLUDE_DOCUMENTS = `    // The ledger and the receipts are in Documents, which iCloud would otherwise back up.
    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the ledger from iCloud backup: %@", error.localizedDescription)
    }

`;

/** iOS has no setting for this: the app marks its own folder, at every launch. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = replaceOnce(mod.modResults.contents, START_OF_LAUNCH, EXCLUDE_DOCUMENTS);
    return mod;
  });

export default withoutICloudBackup;
