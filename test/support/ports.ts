import { getPorts } from '../../dev/addresses';

/** Differs from the default of `npm run dev`, so that both can run at once. */
export const ports = getPorts(Number(process.env.MUSTERBELL_PORT ?? 18_081));
