import { parseRequirementText } from './parseRequirementText';

describe('parseRequirementText table cells', () => {
  it('keeps a value in its column after an empty cell', () => {
    const { minimum, recommended } = parseRequirementText(
      '\tMinimum\tRecommended\nCPU\tCore i3\tCore i7\nRAM\t\t16 GB',
    );

    expect([minimum.ramGb, recommended.ramGb]).toEqual([null, 16]);
  });

  it.each([
    ['tab-separated', '\tMinimum\tRecommended\nGPU\tGTX 970\nRX 470\tRTX 3060\nRX 6600'],
    [
      'separated by a tab on its own line',
      '\tMinimum\tRecommended\nGPU\t\nGTX 970\nRX 470\n\t\nRTX 3060\nRX 6600',
    ],
    ['on separate lines', 'Minimum\nRecommended\nGPU\nGTX 970\nRX 470\nRTX 3060\nRX 6600'],
    [
      'in one row per manufacturer',
      '\tMinimum\tRecommended\nGPU (NVIDIA)\tGTX 970\tRTX 3060\nGPU (AMD)\tRX 470\tRX 6600',
    ],
  ])('joins the alternatives of table cells that are %s', (_name, text) => {
    const { minimum, recommended } = parseRequirementText(text);

    expect([minimum.gpu, recommended.gpu]).toEqual(['GTX 970 / RX 470', 'RTX 3060 / RX 6600']);
  });

  it('keeps a pipe between alternatives inside its cell', () => {
    const { minimum } = parseRequirementText(
      'Minimum\nRecommended\nGPU\nGTX 970 | RX 470\nRTX 3060 | RX 6600',
    );

    expect(minimum.gpu).toBe('GTX 970 | RX 470');
  });

  it('does not take page text for a missing cell', () => {
    const { recommended } = parseRequirementText('Minimum\nRecommended\nGPU\nGTX 970\nLanguages Supported');

    expect(recommended).toBeNull();
  });

  it('reads a ray tracing row for each tier', () => {
    const { minimum, recommended } = parseRequirementText(
      '\tMinimum\tRecommended\nGPU\tGTX 970\tRTX 3060\nRay tracing\tOptional\tRequired',
    );

    expect([minimum.gpu, recommended.gpu]).toEqual(['GTX 970', 'RTX 3060; Ray Tracing']);
  });

  it('does not take a preset name for a tier', () => {
    const { minimum } = parseRequirementText('Minimum\nCPU\nCore i5\nPreset\nHigh\nGPU\nGTX 970');

    expect(minimum.gpu).toBe('GTX 970');
  });
});

describe('parseRequirementText table columns and rows', () => {
  it.each([
    ['an empty corner cell', '\tVery Low\tMinimum\tRecommended\nRAM\t4 GB\t8 GB\t16 GB'],
    ['no corner cell', 'Low\tMinimum\tRecommended\nRAM\t4 GB\t8 GB\t16 GB'],
    ['a titled corner cell', '| Teil | Niedrig | Minimum | Empfohlen |\n| RAM | 4 GB | 8 GB | 16 GB |'],
  ])('skips a column before the minimum in a header with %s', (_name, text) => {
    const { minimum, recommended } = parseRequirementText(text);

    expect([minimum.ramGb, recommended.ramGb]).toEqual([8, 16]);
  });

  it.each([
    ['an empty label cell', '\tMinimum\tRecommended\nGPU\tGTX 970\tRTX 3060\n\tRX 470\tRX 6600'],
    ['manufacturer cells', '\t\tMinimum\tRecommended\nGPU\tNVIDIA\tGTX 970\tRTX 3060\nAMD\tRX 470\tRX 6600'],
    ['pipes', '| | Minimum | Recommended |\n| GPU | GTX 970 | RTX 3060 |\n| | RX 470 | RX 6600 |'],
  ])('joins the rows that one label spans, with %s', (_name, text) => {
    const { minimum, recommended } = parseRequirementText(text);

    expect([minimum.gpu, recommended.gpu]).toEqual(['GTX 970 / RX 470', 'RTX 3060 / RX 6600']);
  });
});
