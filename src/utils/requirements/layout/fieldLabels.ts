import { foldPreservingIndexes } from '../normalizeText';
import type { FieldName } from '../types';

/** Comma-separated labels by field and language. A label that languages share is listed once. */
const FIELD_LABELS: Record<FieldName, Record<string, string>> = {
  cpu: {
    en: 'processor, processors, cpu, cpus, processor speed, processor type, cpu speed, computer/processor',
    bg: 'процесор',
    cs: 'procesor',
    de: 'prozessor',
    es: 'procesador',
    fr: 'processeur',
    it: 'processore',
    ja: 'プロセッサー, プロセッサ',
    pt: 'processador',
    ru: 'процессор',
    tr: 'işlemci',
  },
  gpu: {
    en: `graphics, graphic, gpu, gpus, graphics card, graphics cards, graphic card, video, video card, videocard,
      video adapter, display adapter, display card, graphics adapter, graphics processor, graphics hardware, vga`,
    bg: 'видеокарта, видео карта, графика, графична карта',
    cs: 'grafická karta, grafika',
    da: 'grafikkort, grafikk',
    de: 'grafik, grafikkarte',
    es: 'gráficos, gráfica, tarjeta gráfica, tarjeta de vídeo',
    fr: 'graphiques, graphismes, carte graphique, carte vidéo',
    it: 'scheda video, scheda grafica',
    ja: 'グラフィック, グラフィックス, グラフィックカード, グラフィックスカード, グラフィックボード, ビデオカード',
    nl: 'grafische kaart, videokaart, grafisch',
    pl: 'karta graficzna',
    pt: 'placa de vídeo, placa gráfica',
    tr: 'ekran kartı, grafik kartı, grafikler',
    uk: 'відеокарта, графіка',
  },
  ram: {
    en: 'memory, ram, system memory, system ram, main memory, ram memory, installed memory, free ram, physical memory',
    bg: 'памет, оперативна памет',
    cs: 'paměť, operační paměť, paměť ram',
    da: 'hukommelse',
    de: 'arbeitsspeicher, speicher, hauptspeicher',
    es: 'memoria, memoria ram',
    fr: 'mémoire vive, mémoire, mémoire ram',
    ja: 'メモリー, メモリ, メインメモリ, システムメモリ',
    nl: 'geheugen, werkgeheugen',
    pl: 'pamięć, pamięć ram, pamięć operacyjna',
    ru: 'оперативная память, память, озу',
    sv: 'minne, arbetsminne, ram-minne',
    tr: 'bellek',
    uk: "оперативна пам'ять, пам'ять, озп",
  },
  storage: {
    en: `storage, storage space, available storage, system storage, hard drive, hard drive space, hard disk, hard disk space, hdd, ssd,
      hdd space, disk, disk space, disc space, drive space, free space, free disk space, free hard disk space,
      free hard drive space, available disk space, hard disk drive, harddrive, install size, installation size`,
    bg: 'пространство, съхранение, дисково пространство, място на диска, свободно място, твърд диск',
    cs: 'pevný disk, úložiště, místo na disku, volné místo',
    da: 'diskplads, lagerplads, harddiskplads, harddisk, lager',
    de: 'speicherplatz, festplatte, festplattenspeicher',
    es: 'almacenamiento, disco duro, espacio en disco',
    fr: 'espace disque, stockage, disque dur, espace de stockage',
    it: 'archiviazione, spazio su disco, spazio di archiviazione',
    ja: 'ストレージ, ストレージ容量, ハードディスク, 空き容量',
    nl: 'opslagruimte, opslag, schijfruimte, harde schijf',
    pl: 'miejsce na dysku, dysk, dysk twardy, pamięć masowa, przestrzeń dyskowa',
    pt: 'armazenamento, espaço no disco, espaço em disco, disco rígido',
    ru: 'место на диске, жесткий диск, накопитель',
    sv: 'lagring, lagringsutrymme, hårddisk, diskutrymme',
    tr: 'depolama, depolama alanı, disk alanı, sabit disk',
    uk: 'місце на диску, сховище, накопичувач, жорсткий диск',
  },
  vram: {
    en: `vram, video memory, video ram, graphics memory, gpu memory, gpu ram, video card memory, memory (vram),
      dedicated video ram, dedicated video memory`,
    bg: 'видеопамет, видео памет',
    cs: 'grafická paměť, videopaměť',
    da: 'videohukommelse, grafikhukommelse',
    de: 'grafikspeicher, videospeicher',
    es: 'memoria de vídeo, memoria gráfica',
    fr: 'mémoire vidéo, mémoire graphique',
    it: 'memoria video',
    ja: 'ビデオメモリ, ビデオメモリー',
    nl: 'videogeheugen',
    pl: 'pamięć wideo, pamięć karty graficznej',
    ru: 'видеопамять',
    sv: 'grafikminne, videominne',
    tr: 'video belleği, ekran kartı belleği',
    uk: "відеопам'ять",
  },
  directX: {
    en: 'directx, direct x, directx version, directx® version, direct x version, direct3d, api, graphics api',
  },
  rayTracing: { en: 'ray tracing, raytracing, hardware ray tracing' },
  os: {
    en: 'os, os version, operating system, operating systems, supported os, system',
    bg: 'ос, операционна система',
    cs: 'operační systém',
    da: 'styresystem, operativsystem',
    de: 'betriebssystem, betriebssystemversion',
    es: 'so, sistema operativo, sistema, versión del so',
    fr: "système d'exploitation, système",
    ja: '対応os, osバージョン, オペレーティングシステム',
    nl: 'besturingssysteem',
    pl: 'system operacyjny',
    pt: 'sistema operacional, versão do so',
    ru: 'операционная система',
    tr: 'işletim sistemi',
    uk: 'операційна система',
  },
  equipment: {
    en: `network, internet, internet connection, sound, sound card, soundcard, vr support, display, monitor,
      resolution, screen resolution, monitor resolution, display resolution, input, input devices, peripherals,
      supported peripherals, peripherals supported, controller, controller support, multiplayer, storage type,
      multiplayer requirements, pixel shader, vertex shader, login accounts required, logins`,
    bg: 'мрежа, звукова карта, vr поддръжка',
    cs: 'připojení, síť, zvuková karta, podpora vr',
    da: 'netværk, lydkort, vr-understøttelse',
    de: 'netzwerk, soundkarte, vr-unterstützung',
    es: 'red, tarjeta de sonido, compatibilidad con rv',
    fr: 'réseau, carte son, prise en charge vr, compatibilité vr',
    it: 'rete, scheda audio, supporto vr',
    ja: 'ネットワーク, サウンドカード, サウンド, vrサポート',
    nl: 'netwerk, geluidskaart, vr-ondersteuning',
    pl: 'sieć, karta dźwiękowa, obsługa vr',
    pt: 'rede, placa de som, compatibilidade com rv',
    ru: 'сеть, звуковая карта, поддержка vr',
    sv: 'nätverk, ljudkort, vr-stöd',
    tr: 'ağ, ses kartı, vr desteği',
    uk: 'мережа, підтримка вр',
  },
  notes: {
    en: `additional notes, additional, additional requirements, notes, note, important note, notice, other,
      other requirements, misc`,
    bg: 'допълнителни бележки, бележки',
    cs: 'dodatečné poznámky, poznámky',
    da: 'yderligere bemærkninger, tilleggsmerknader',
    de: 'zusätzliche anmerkungen, anmerkungen, sonstiges',
    es: 'notas adicionales, notas, otros',
    fr: 'notes supplémentaires, autre, autres',
    it: 'note aggiuntive',
    ja: '追記事項, 備考, その他',
    nl: 'aanvullende opmerkingen, opmerkingen',
    pl: 'dodatkowe uwagi, uwagi, inne',
    pt: 'outras observações, notas adicionais, observações',
    ru: 'дополнительно',
    sv: 'ytterligare anmärkningar, ytterligare anteckningar, ytterligare information, övrigt',
    tr: 'ilave notlar, ek notlar',
    uk: 'додаткові примітки, примітки',
  },
};

export const MAX_FIELD_LABEL_LENGTH = 26;

let fieldsByLabel: Map<string, FieldName> | undefined;

function indexFieldLabels(): Map<string, FieldName> {
  const index = new Map<string, FieldName>();
  for (const field of Object.keys(FIELD_LABELS) as FieldName[]) {
    const labels = foldPreservingIndexes(Object.values(FIELD_LABELS[field]).join(',')).split(',');
    for (const label of labels) index.set(label.trim(), field);
  }
  return index;
}

export function getLabelField(foldedLabel: string): FieldName | undefined {
  fieldsByLabel ??= indexFieldLabels();
  return fieldsByLabel.get(foldedLabel);
}
