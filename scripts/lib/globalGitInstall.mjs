import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ROOT } from './run.mjs';

/**
 * `npm install --global <git URL>` prepares its temporary clone with a second npm, which inherits --global
 * and links the clone into the package's place. The first npm then unpacks through that link and deletes
 * the clone, leaving nothing installed. This puts an empty folder back before it unpacks.
 */
export function undoLinkToTemporaryClone() {
  const { npm_config_global_prefix: prefix = '', npm_package_name: name = '' } = process.env;
  const isSecondNpm = '_PACOTE_NO_PREPARE_' in process.env;
  if (isSecondNpm || !basename(ROOT).startsWith('git-clone')) return;

  const place = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  if (existsSync(place) && realpathSync(place) === realpathSync(ROOT)) {
    unlinkSync(place);
    mkdirSync(place);
  }
}
