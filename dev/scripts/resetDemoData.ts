import {developmentEnvironment} from './developmentEnvironment';
import {checkServerPackages, runDatabaseTask} from './python';

checkServerPackages();
runDatabaseTask('reset-demo', developmentEnvironment);
