import { parseRequirementText } from './parseRequirementText';

const parseLines = (...lines) => parseRequirementText(['MINIMUM:', ...lines].join('\n'));

describe('parseRequirementText sizes', () => {
  it.each([
    ['512 MB RAM', 0.5],
    ['100 MB', 0.098],
    ['4096mb', 4],
    ['2,048 MB', 2],
    ['1 024 Mo', 1],
    ['1,5 Go de mémoire', 1.5],
    ['512 МБ ОП', 0.5],
    ['8+ GB', 8],
    ['4G', 4],
    ['2 x 8 GB', 16],
    ['8 GB DDR4 3200 MHz', 8],
    ['8 GB RAM, shared with VRAM', 8],
    ['8 GB + 16 GB page file', 8],
    ['16', 16],
    ['256 RAM', 0.25],
  ])('reads the memory value %j as %d GB', (value, expectedGb) => {
    expect(parseLines(`Memory: ${value}`).minimum.ramGb).toBe(expectedGb);
  });

  it.each([
    ['1.2 TB', 1200],
    ["1 To d'espace disque", 1000],
    ['35 Gigs', 35],
    ['60 SSD GB available space', 60],
    ['90 GB on an M.2 drive with 500 MB/s', 90],
    ['5 GB + 1 GB for saves', 6],
    ['20 GB (10 GB after installation)', 20],
    ['9999999 TB', 1_000_000],
    ['12 KB', 0.001],
  ])('reads the storage value %j as %d GB', (value, expectedGb) => {
    expect(parseLines(`Storage: ${value}`).minimum.storageGb).toBe(expectedGb);
  });

  it.each(['4 GB (XP) / 8 GB (Vista)', '8 GB for 64-bit, 4 GB for 32-bit', '4-8 GB', '4 to 8 GB'])(
    'takes the larger memory size of %j',
    (value) => {
      expect(parseLines(`Memory: ${value}`).minimum.ramGb).toBe(8);
    },
  );

  it.each([
    '8 GB minimum, 16 GB recommended',
    '8 GB (16 GB recommended)',
    '8 GB (minimum) 16 GB (recommended)',
    'minimum 8 GB recommended 16 GB',
    '16 GB recommended; at least 8 GB',
    'Minimum: 8 GB, Recommended: 16 GB',
    '8 GB (Recommended: 16 GB)',
    '8 GB minimum\n16 GB recommended',
  ])('splits %j between the tiers', (value) => {
    const { minimum, recommended } = parseRequirementText(`RAM: ${value}`);

    expect([minimum.ramGb, recommended.ramGb]).toEqual([8, 16]);
  });

  it('prefers the recommended tier’s own memory line', () => {
    expect(
      parseLines('Memory: 4 GB (16 GB recommended)', 'RECOMMENDED:', 'Memory: 8 GB').recommended.ramGb,
    ).toBe(8);
  });

  it.each([
    ['8 MB RAM', 'Core i5-4590', 8],
    ['8 MB RAM', 'Any', 8],
    ['32 MB RAM', 'Ryzen 7 5800X', 32],
    ['32 MB RAM', 'Any', 0.031],
    ['16 MB RAM', 'Pentium 90 MHz', 0.016],
    ['4096 GB RAM', 'Core i3', 4],
  ])('reads %j beside the processor %j as %d GB', (value, cpu, expectedGb) => {
    expect(parseLines(`Processor: ${cpu}`, `Memory: ${value}`).minimum.ramGb).toBe(expectedGb);
  });

  it('reads a second memory label as storage when the tier has no storage line', () => {
    expect(parseLines('Arbeitsspeicher: 8 GB', 'Speicher: 60 GB').minimum).toMatchObject({
      ramGb: 8,
      storageGb: 60,
    });
  });

  it('ignores a size of zero', () => {
    expect(parseLines('Memory: 0 GB RAM', 'Storage: 1 GB').minimum.ramGb).toBeNull();
  });
});

describe('parseRequirementText chip text', () => {
  it.each([
    'NVIDIA® GeForce® GTX 970 | AMD Radeon™ R9 290 or better',
    'Microsoft® DirectX® 11 card',
    'GTX 1060 (VRAM: 6 GB)',
    'GTX 1060 VRAM: 6 GB / RX 580 VRAM: 8 GB',
    'NVIDIA GPU: GTX 970, AMD GPU: RX 470',
    'GTX 1060 | For Ray Tracing: RTX 2060',
    'Intel UHD Graphics',
  ])('keeps %j as written', (gpu) => {
    expect(parseLines(`Graphics: ${gpu}`, 'Memory: 8 GB').minimum.gpu).toBe(gpu);
  });

  it.each([
    ['DirectX: Version 9.0c', 'DirectX 9'],
    ['DirectX®: Wersja 11.1', 'DirectX 11.1'],
    ['DirectX\nDirectX 12 Ultimate', 'DirectX 12 Ultimate'],
    ['Additional Notes: Needs DX11.', 'DirectX 11'],
    ['Video Memory: 512 MB', '0.5 GB VRAM'],
    ['Memory: 16 GB RAM, 4 GB VRAM', '4 GB VRAM'],
    ['Additional Notes: SSD required. VRAM 8GB or above.', '8 GB VRAM'],
    ['Additional Notes: 4 GB of video RAM and 16 GB of system RAM', '4 GB VRAM'],
    ['Additional Notes: GPU hardware ray tracing required', 'Ray Tracing'],
    ['Additional Notes: Requires a GPU with support for ray tracing', 'Ray Tracing'],
    ['Additional Notes: Ray tracing GPU required; 1080p for low settings', 'Ray Tracing'],
    ['Additional Notes: The game will not run without hardware ray tracing', 'Ray Tracing'],
    ['Zusätzliche Anmerkungen: Raytracing-fähige Grafikkarte erforderlich', 'Ray Tracing'],
    ['Ray tracing: required\nDirectX: 12\nVRAM: 4 GB', '4 GB VRAM; DirectX 12; Ray Tracing'],
  ])('appends the facts of %j to the GPU text', (lines, facts) => {
    expect(parseLines('Graphics: RTX 2060', lines).minimum.gpu).toBe(`RTX 2060; ${facts}`);
  });

  it.each([
    'An RTX 3070 is required to support ray tracing.',
    'RTX 3070 required for ray tracing',
    'Ray tracing requires an RTX 3070',
    'Ray tracing is not required',
    'Supports ray tracing',
    '8 GB VRAM required for ultra textures',
    '8 GB VRAM recommended',
  ])('appends nothing for the note %j', (note) => {
    expect(parseLines('Graphics: GTX 1060', `Additional Notes: ${note}`).minimum.gpu).toBe('GTX 1060');
  });

  it('does not repeat facts that the GPU text states', () => {
    const gpu = 'DX12 ray tracing card with 8GB of VRAM';

    expect(
      parseLines(`Graphics: ${gpu}`, 'DirectX: 12', 'Notes: 8 GB VRAM. Ray tracing required.').minimum.gpu,
    ).toBe(gpu);
  });

  it('finds an unlabelled GPU after a size on the same line', () => {
    expect(parseLines('Storage: 60 GB; GeForce GTX 760').minimum.gpu).toBe('GeForce GTX 760');
  });

  it('starts with the fact when there is no GPU text', () => {
    expect(parseLines('DirectX: Version 11').minimum.gpu).toBe('DirectX 11');
  });

  it.each([', ', ' '])('cuts a long list separated by %j between models and keeps the facts', (separator) => {
    const { gpu } = parseLines(
      `Graphics: ${Array(40).fill('RTX 3060 Ti').join(separator)}`,
      'DirectX: 12',
    ).minimum;

    expect(gpu).toMatch(/^.{250,277}RTX 3060 Ti; DirectX 12$/);
  });
});

describe('parseRequirementText notes', () => {
  it('lists what cannot be checked, one item a line', () => {
    const { notes } = parseLines(
      'OS: Windows 10',
      'Memory: 8 GB',
      'Network: Broadband',
      'Additional Notes: SSD required. Runs at 30 fps.',
    );

    expect(notes).toBe('OS: Windows 10\nSSD required\nNetwork: Broadband\nRuns at 30 fps');
  });

  it('keeps a storage line that names an SSD', () => {
    expect(parseLines('Storage: 70 GB SSD').notes).toBe('Storage: 70 GB SSD');
  });

  it('lists an item of both tiers once', () => {
    const { notes } = parseLines(
      'OS: Windows® 10 (64-bit)',
      'Memory: 8 GB',
      'RECOMMENDED:',
      'OS: Windows 10 64 bit',
    );

    expect(notes).toBe('OS: Windows® 10 (64-bit)');
  });

  it('marks a recommended item with the page’s own word', () => {
    const { notes } = parseLines('Bellek: 8 GB', 'ÖNERİLEN:', 'İşletim Sistemi: Windows 11');

    expect(notes).toBe('İşletim Sistemi: Windows 11 (önerilen)');
  });

  it('keeps the SSD when not every item fits', () => {
    const sentences = Array.from({ length: 40 }, (_, index) => `Chapter ${index} has subtitles.`);

    expect(parseLines('Memory: 8 GB', `Notes: ${sentences.join(' ')} SSD required.`).notes).toContain(
      'SSD required',
    );
  });

  it('leaves out the 64-bit sentence when the OS line says it', () => {
    const { notes } = parseLines('Needs a 64-bit processor', 'OS: Windows 10 64-bit', 'Memory: 8 GB');

    expect(notes).toBe('OS: Windows 10 64-bit');
  });

  it('leaves out the legal text after the block', () => {
    expect(parseLines('Memory: 8 GB', 'Windows is a trademark of its owner.').notes).toBe('');
  });
});
