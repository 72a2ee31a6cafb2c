export const units = {
  yards: 'yd',
  feet: 'ft',
  meters: 'm',
  mph: 'mph',
  rpm: 'rpm',
  left: 'L',
  right: 'R',
};
