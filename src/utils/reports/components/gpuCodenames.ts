const ANY_CPU = /^/;

/** Codename of an integrated GPU, CPU name, and the GPU that the pair means. The first match wins. */
const INTEGRATED_GPUS: readonly (readonly [RegExp, RegExp, string])[] = [
  [/raphael|granite ridge|renoir|lucienne|cezanne|barcelo/i, ANY_CPU, 'AMD Radeon Graphics'],
  [/raven|picasso|vega series/i, /\b[23]400G/, 'AMD Radeon RX Vega 11'],
  [/raven|picasso|vega series/i, /\b[23]7\d0[UH]/, 'AMD Radeon RX Vega 10'],
  [/raven|picasso|vega series/i, /\b[23](?:200G|5\d0[UH]|450U)/, 'AMD Radeon Vega 8'],
  [/raven|picasso|vega series/i, /\b[23]3\d0U/, 'AMD Radeon Vega 6'],
  [/raven|picasso|vega series/i, /\b[23]2\d0U|Athlon/, 'AMD Radeon Vega 3'],
  [/vega series/i, /\b[457]\d{3}[GHU]/, 'AMD Radeon Graphics'],
  [/mendocino/i, ANY_CPU, 'AMD Radeon 610M'],
  [/rembrandt/i, /Ryzen [79]/, 'AMD Radeon 680M'],
  [/rembrandt/i, /Ryzen [35]/, 'AMD Radeon 660M'],
  [/phoenix|hawk ?point/i, /Ryzen (?:[79]|Z1 Extreme)/, 'AMD Radeon 780M'],
  [/phoenix|hawk ?point/i, /Ryzen 5 (?:PRO )?(?:[78]6|2[34]0)/, 'AMD Radeon 760M'],
  [/phoenix|hawk ?point/i, /Ryzen/, 'AMD Radeon 740M'],
  [/strix halo|8050S.*8060S/i, /395/, 'AMD Radeon 8060S'],
  [/strix halo|8050S.*8060S/i, /3(?:85|90)/, 'AMD Radeon 8050S'],
  [/AMD strix|880M ?\/ ?890M/i, /37[05]/, 'AMD Radeon 890M'],
  [/AMD strix|880M ?\/ ?890M/i, /36[05]/, 'AMD Radeon 880M'],
  [/krackan|840M ?\/ ?860M/i, /350/, 'AMD Radeon 860M'],
  [/krackan|840M ?\/ ?860M/i, /340/, 'AMD Radeon 840M'],
  [/2nd Gen\w* Core|sandybridge/i, /i[357]-2\d{3}(?:Q?M|K)/, 'Intel HD Graphics 3000'],
  [/2nd Gen\w* Core|sandybridge/i, /i[357]-2/, 'Intel HD Graphics 2000'],
  [/3rd Gen Core|ivybridge/i, /i[357]-3\d{3}(?:Q?M|[UKY])|i7-3770/, 'Intel HD Graphics 4000'],
  [/3rd Gen Core|ivybridge/i, /i[35]-3/, 'Intel HD Graphics 2500'],
  [/haswell/i, /i[357]-4\d[0-3]\dU/, 'Intel HD Graphics 4400'],
  [/4th Gen Core|haswell/i, /i[57]-4\d{3}(?:[KSTM]|[MH]Q)?$/, 'Intel HD Graphics 4600'],
  [/Xe Graphics \(TGL GT2/, ANY_CPU, 'Intel Iris Xe Graphics'],
  [/alder ?lake-S/i, /i[579]-12[5-9]/, 'Intel UHD Graphics 770'],
  [/alder ?lake-P (?:GT2 )?Integrated/i, /i[579]-12\d[05]0?[HPU]$/, 'Intel Iris Xe Graphics'],
];
/** Partners use the same words for their cards: "Gainward Phoenix RTX 3070". */
const DISCRETE_FAMILY = /\b(?:nvidia|geforce|[gr]tx|rx|asus|gainward)/i;

/** Returns the model of an integrated GPU that `gpuName` gives as a codename, when `cpuName` settles it. */
export function resolveGpuCodename(gpuName: string, cpuName: string): string | undefined {
  if (DISCRETE_FAMILY.test(gpuName)) return undefined;
  return INTEGRATED_GPUS.find(
    ([codename, cpuModel]) => codename.test(gpuName) && cpuModel.test(cpuName),
  )?.[2];
}
