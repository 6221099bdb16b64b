export const units = {
  decimalMark: '.',
  on: 'On',
  off: 'Off',
  centre: 'Centre',
  left: 'L {{amount}}',
  right: 'R {{amount}}',
};
