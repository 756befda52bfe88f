import { COMPONENT_TYPES, type ComponentType } from '@/src/data/schemas/component';
import { createLazy } from '@/src/utils/cache/memoize';
import { foldText } from '@/src/utils/format/foldText';

/** Comma-separated labels of each type: English first, then other languages. */
const KEYS_BY_TYPE: Record<ComponentType, string> = {
  cpu: `cpu, processor, proc, apu, chip, prozessor, processeur, procesador, processador, processore, procesor,
    işlemci, процессор, процесор, проц, цп, プロセッサ, プロセッサー, 处理器`,
  gpu: `gpu, igpu, dgpu, egpu, gfx, vga, video, graphics, graphic, graphics card, graphic card, video card, gfx card,
    display adapter, grafikkarte, grafik, graka, carte graphique, tarjeta gráfica, tarjeta de video, gráfica,
    gráficos, placa de vídeo, placa gráfica, scheda video, videokaart, grafische kaart, grafikkort,
    karta graficzna, grafika, grafická karta, ekran kartı, видеокарта, видео карта, відеокарта,
    графические устройства, グラフィック, グラフィックボード, グラボ, ビデオカード, 显卡`,
  ram: `ram, memory, mem, dram, physical memory, arbeitsspeicher, mémoire, mémoire vive, memoria, memoria ram,
    geheugen, werkgeheugen, hukommelse, minne, pamięć, pamięć ram, paměť, operační paměť, bellek, озу, озп,
    память, оперативная память, оперативка, памет, пам'ять, оперативна пам'ять, メモリ, メモリー, 内存`,
  motherboard: `motherboard, mobo, mb, mainboard, board, baseboard, hauptplatine, carte mère, placa base,
    placa madre, placa-mãe, scheda madre, moederbord, bundkort, moderkort, płyta główna, základní deska, anakart,
    материнская плата, системная плата, материнка, материнська плата, дънна платка, マザーボード, マザボ, 主板`,
  storage: `storage, ssd, hdd, hd, nvme, m.2, nvme ssd, sata ssd, m.2 ssd, drive, disk, hard drive, hard disk, os drive,
    boot drive, game drive, data drive, festplatte, festplatten, stockage, disque dur, almacenamiento, disco,
    disco duro, armazenamento, opslag, lager, lagring, dysk, dyski, úložiště, depolama, диск, накопитель,
    накопители, накопичувач, жесткий диск, хранение данных, ストレージ, 硬盘, 固态硬盘, 存储`,
  psu: `psu, power supply, power supply unit, power, netzteil, alimentation, fuente, fuente de alimentación, fonte,
    voeding, strømforsyning, nätaggregat, zasilacz, zdroj, güç kaynağı, блок питания, бп, блок живлення,
    захранване, 電源, 电源`,
  case: `case, chassis, tower, gehäuse, boîtier, caja, caixa, gabinete, behuizing, kabinet, chassi, obudowa, skříň,
    kasa, корпус, кутия, ケース, 机箱`,
  cooler: `cooler, cpu cooler, cooling, cpu cooling, cpu fan, aio, water cooler, liquid cooler, heatsink,
    kühler, cpu-kühler, refroidissement, ventirad, refrigeración, disipador, koeler, køler, cpu køler,
    kylare, chłodzenie, chladič, soğutucu, кулер, охлаждение, охолодження, охлаждане, cpuクーラー, 散热器`,
  os: `os, operating system, distro, edition, betriebssystem, système d'exploitation, sistema operativo,
    sistema operacional, besturingssysteem, operativsystem, styresystem, system operacyjny, operační systém,
    işletim sistemi, ос, операционная система, операційна система, операционна система, 操作系统`,
  soundcard: `sound card, dac, audio interface, soundkarte, carte son, tarjeta de sonido, звуковая карта, 声卡`,
  network: `network card, network adapter, nic, wifi, wifi card, wifi/bt, ethernet, wired network adapter,
    wireless network adapter, netzwerkkarte, carte réseau, сетевая карта, 网卡`,
  other_hw: `fan, case fan, fan controller, optical drive, thermal compound, thermal paste, case accessory,
    capture card, lüfter`,
  monitor: `monitor, display, screen, bildschirm, monitore, écran, moniteur, pantalla, monitores, beeldscherm,
    skærm, skärm, monitory, ekran, монитор, мониторы, монітор, モニター, ディスプレイ, 显示器`,
  keyboard: `keyboard, kb, tastatur, clavier, teclado, toetsenbord, tangentbord, klawiatura, klávesnice, klavye,
    клавиатура, клавіатура, キーボード, 键盘`,
  mouse: `mouse, mice, maus, souris, ratón, rato, muis, mus, mysz, myš, fare, мышь, миша, мишка, マウス, 鼠标`,
  headset: `headset, headphone, earphone, iem, kopfhörer, casque, auriculares, fone, koptelefoon, hörlurar,
    słuchawki, sluchátka, kulaklık, наушники, навушники, слушалки, ヘッドセット, 耳机`,
  speakers: `speaker, lautsprecher, enceintes, altavoces, højttalere, högtalare, głośniki, reproduktory, hoparlör,
    колонки, スピーカー, 音箱`,
  microphone: `microphone, mic, mikrofon, micrófono, microfone, microfoon, микрофон, мікрофон, マイク, 麦克风`,
  controller: `controller, game controller, gamepad, joystick, wheel, manette, mando, геймпад, コントローラー, 手柄`,
  webcam: `webcam, camera, cam, kamera, веб-камера, 摄像头`,
  vr_headset: `vr, vr headset, hmd`,
  drawing_tablet: `drawing tablet, graphics tablet, pen tablet, grafiktablett`,
  other_periph: `ups, mouse pad, printer`,
};

/** Words that qualify a label: "Second monitor", "Installed RAM", "CPU model" */
const QUALIFIER =
  /\b(?:my|main|primary|second(?:ary)?|third|\d(?:st|nd|rd)|extra|additional|(?:in|ex)ternal|installed|total|integrated|dedicated|discrete|system|pc|model|name|specs)\b/g;
const NON_LETTER = /\P{L}/gu;
const PLURAL_SUFFIX = /s$/;
const MAX_KEY_LENGTH = 40;

function normalizeKey(label: string): string {
  return foldText(label).replace('m.2', 'nvme').replace(QUALIFIER, '').replace(NON_LETTER, '');
}

const getTypesByKey = createLazy(
  () =>
    new Map(
      COMPONENT_TYPES.flatMap((type) =>
        KEYS_BY_TYPE[type].split(',').map((key) => [normalizeKey(key), type] as const),
      ),
    ),
);

/** "SSD 2" is a numbered label, while "SSD 980" and "512 MB" are values. */
const MULTI_DIGIT_NUMBER = /\d\d/;

/** Returns the type that `label` names as a whole: "Mobo", "GPU 2", "Case fans", "Carte mère". */
export function getKeyType(label: string): ComponentType | undefined {
  if (label.length > MAX_KEY_LENGTH || MULTI_DIGIT_NUMBER.test(label)) return undefined;
  const typesByKey = getTypesByKey();
  const key = normalizeKey(label);
  return typesByKey.get(key) ?? typesByKey.get(key.replace(PLURAL_SUFFIX, ''));
}
