// npm runs this before it packs the project, and when it installs it from a git
// URL or a folder. A package has no build tools, so it must carry the built app.
import { realpathSync } from 'node:fs';
import { inRoot, installPackages, ROOT, runNode } from './project.js';

const { INIT_CWD, npm_command: command } = process.env;

// It also runs on a plain install in a clone, where `npm start` builds later.
const isInstallInClone =
  !['pack', 'publish'].includes(command) &&
  realpathSync(INIT_CWD) === realpathSync(ROOT);

if (!isInstallInClone) {
  installPackages();
  runNode([inRoot('scripts/build-web.js')], { WEB_DIR: 'build/web' });
}
