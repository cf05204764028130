// This directory is an ES module package because V8 inlines ES imports, while tsx's CommonJS output reads each one
// through a getter, which doubles the render time. Node 20 does not pass tsx's loader on to worker threads.
import { register } from 'tsx/esm/api';

register();

export default import('./renderWorker.ts').then(({ renderFile }) => renderFile);
