// Brings dist/ up to date from any state, a fresh clone included.
import { undoLinkToTemporaryClone } from './lib/globalGitInstall.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { npm } from './lib/run.mjs';
import { isBuilt } from './lib/webSources.mjs';

undoLinkToTemporaryClone();
installIfNeeded();
if (!isBuilt()) npm('run', '--silent', 'build:web');
