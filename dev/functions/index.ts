import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { fakeServerDependencies } from './fakeServerDependencies';

initializeApp();

module.exports = createFunctions(fakeServerDependencies);
