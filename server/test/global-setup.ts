export { prepareTestDatabase as setup } from './database.ts';
