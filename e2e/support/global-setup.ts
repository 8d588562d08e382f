export { prepareTestDatabase as default } from '../../server/test/database.ts';
