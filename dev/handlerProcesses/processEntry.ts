import { callables } from '../../functions/src/features';
import { serveCalls } from './serveCalls';

serveCalls(callables);
