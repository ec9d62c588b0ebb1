import {startStack} from '../support/stack';
import {writeIndexPage} from './indexPage';

export default async () => {
  const stopStack = await startStack('load-demo');
  return async () => {
    await stopStack();
    await writeIndexPage();
  };
};
