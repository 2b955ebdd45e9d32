import { createFunctions } from '../../functions/src/createFunctions';
import { getPorts } from '../addresses';
import { createDevServices } from './devServices';

// The CLI first loads this file without the variable, only to list the functions.
const ports = getPorts(Number(process.env.MUSTERBELL_PORT ?? 0));

export const musterbell = createFunctions(createDevServices(ports));
