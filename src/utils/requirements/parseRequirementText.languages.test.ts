import { parseRequirementText } from './parseRequirementText';

// Language, then the two headings, the labels of OS, CPU, memory, GPU and storage, and the unit.
const VOCABULARIES = [
  'bg|МИНИМАЛНИ|ПРЕПОРЪЧИТЕЛНИ|ОС|Процесор|Памет|Видеокарта|Пространство|ГБ',
  'cs|MINIMÁLNÍ|DOPORUČENÉ|Operační systém|Procesor|Paměť|Grafická karta|Pevný disk|GB',
  'da|MINIMUM|ANBEFALET|Styresystem|Processor|Hukommelse|Grafik|Diskplads|GB',
  'de|MINIMUM|EMPFOHLEN|Betriebssystem|Prozessor|Arbeitsspeicher|Grafik|Speicherplatz|GB',
  'de|Mindestanforderungen|Empfohlene Systemanforderungen|System|CPU|Speicher|Grafikkarte|Festplatte|GB',
  'en|MINIMUM|RECOMMENDED|OS *|Processor|Memory|Video Card|Hard Drive|GB',
  'es|MÍNIMO|RECOMENDADO|SO|Procesador|Memoria|Gráficos|Almacenamiento|GB',
  'es|Requisitos mínimos del sistema|Requisitos recomendados del sistema|SO|CPU|RAM|Tarjeta gráfica|Disco duro|GB',
  'fr|MINIMALE |RECOMMANDÉE |Système d’exploitation |Processeur |Mémoire vive |Graphiques |Espace disque |Go',
  'fr|Configuration minimale|Configuration recommandée|Système|Processeur|Mémoire|Carte graphique|Stockage|Go',
  'it|MINIMI|CONSIGLIATI|Sistema operativo|Processore|Memoria|Scheda video|Archiviazione|GB',
  'ja|最低|推奨|OS|プロセッサー|メモリー|グラフィック|ストレージ|GB',
  'ja|必要動作環境|推奨動作環境|対応OS|CPU|メモリ|ビデオカード|空き容量|GB',
  'nl|MINIMUM|AANBEVOLEN|Besturingssysteem|Processor|Geheugen|Grafische kaart|Opslagruimte|GB',
  'pl|MINIMALNE|ZALECANE|System operacyjny|Procesor|Pamięć|Karta graficzna|Miejsce na dysku|GB',
  'pl|KONFIGURACJA MINIMALNA|KONFIGURACJA ZALECANA|System operacyjny|Procesor|Pamięć|Karta graficzna|Dysk|GB',
  'pt|MÍNIMOS|RECOMENDADOS|SO|Processador|Memória|Placa de vídeo|Armazenamento|GB',
  'pt|MÍNIMOS|RECOMENDADOS|Sistema Operativo *|Processador|Memória|Placa gráfica|Espaço no disco|GB',
  'ru|МИНИМАЛЬНЫЕ|РЕКОМЕНДОВАННЫЕ|ОС|Процессор|Оперативная память|Видеокарта|Место на диске|ГБ',
  'sv|MINIMUM|REKOMMENDERADE|OS|Processor|Minne|Grafik|Lagring|GB',
  'tr|MİNİMUM|ÖNERİLEN|İşletim Sistemi|İşlemci|Bellek|Ekran Kartı|Depolama|GB',
  'uk|МІНІМАЛЬНІ|РЕКОМЕНДОВАНІ|ОС|Процесор|Оперативна пам’ять|Відеокарта|Місце на диску|ГБ',
].map((row) => row.split('|'));

describe.each(VOCABULARIES)(
  'parseRequirementText in %s (%s)',
  (_language, minimum, recommended, os, cpu, ram, gpu, storage, unit) => {
    const lines = [
      [minimum, ''],
      [os, 'Windows 10'],
      [cpu, 'Core i3-8100'],
      [ram, `8 ${unit}`],
      [storage, `1,5 ${unit}`],
      [gpu, 'GTX 960'],
      [recommended, ''],
      [cpu, 'Core i7-8700'],
      [ram, `16 ${unit}`],
    ];

    it.each([
      ['with colons', ': ', '\n'],
      ['on one line', ': ', ' '],
      ['with each value below its label', '\n', '\n'],
    ])('reads both tiers %s', (_name, labelSeparator, lineSeparator) => {
      const text = lines.map((line) => line.join(labelSeparator)).join(lineSeparator);

      expect(parseRequirementText(text)).toEqual({
        minimum: { cpu: 'Core i3-8100', gpu: 'GTX 960', ramGb: 8, storageGb: 1.5 },
        recommended: { cpu: 'Core i7-8700', gpu: null, ramGb: 16, storageGb: null },
        notes: `${os.replace('*', '').trim()}: Windows 10`,
      });
    });
  },
);
