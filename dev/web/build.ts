/** The `web` step of `npm test`. */
import { exitWith } from '../../scripts/progress';
import { prepareWebApp } from './prepare-web-app';

await prepareWebApp().catch(exitWith);
