// Node 20 does not pass tsx's loader on to worker threads. This directory is an ES module package because V8 inlines
// ES imports, while tsx's CommonJS output reads each one through a getter, which doubles the render time.
import { register } from 'tsx/esm/api';

register();
