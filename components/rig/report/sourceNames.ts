/** Product and command names, which are the same in every language. */
export const SOURCE_NAMES = {
  dxdiag: 'DxDiag',
  msinfo32: 'msinfo32',
  steam: 'Steam',
  pcpartpicker: 'PCPartPicker',
  speccy: 'Speccy',
  fastfetch: 'fastfetch',
  neofetch: 'neofetch',
  inxi: 'inxi',
  linux: 'Linux',
} as const;
