import type { units as en } from '../en/units.ts';

export const units: typeof en = {
  decimalMark: ',',
  on: 'On',
  off: 'Off',
  centre: 'Centro',
  left: 'Sx {{amount}}',
  right: 'Dx {{amount}}',
};
