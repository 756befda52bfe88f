import { createLazy } from '@/src/utils/cache/memoize';
import { foldText } from '@/src/utils/format/foldText';

import type { SeparatorKind } from './token';

/** Canonical word → its other spellings in the app's languages and Russian, separated by commas. */
const SPELLINGS: Record<string, string> = {
  or: '/,|,\\,oder,ou,o,lub,albo,nebo,eller,veya,ya da,или,або,чи,または,もしくは',
  '-': '–,—',
  ',': '、',
  and: '&,und,et,och,og,oraz,ve,и,та',
  '(': '[,{,【',
  ')': '],},】',
  '.': ';,!,。',
  '+': 'or better,or higher,or greater,or more,or above,or over,or newer,or later,or faster,and up,and above,oder besser,oder höher,oder mehr,or plus,or mieux,or supérieur,or superior,or más,or mais,or więcej,or более,or більше,以上',
  equivalent:
    'equivalente,equivilent,equiv,äquivalent,similar,comparable,equal,vergleichbar,odpowiednik,相当',
  orequivalent: 'or equivalent,or compatible',
  minimum:
    'min,min.,mind.,at least,least,mindestens,moins,mínimo,menos,najmniej,alespoň,minimálně,mindst,minst,minimaal,en az,минимум,мінімум,поне,not less,not minimum',
  less: 'lower,worse,older,weaker,slower,below,under,weniger,schlechter,unter,inférieur,inférieure,inferior,menor,mniej,gorsza,gorszy,słabsza,słabszy,minder,mindre,менее,меньше,ниже,хуже,слабее,менше,нижче,гірше,слабше',
  required: 'requires,req.,must,needed,necessary,erforderlich,requis,requerido,wymagane,必須',
  with: 'w /,mit,avec,con,com,met,med,ile,搭載',
  not: 'no,less minimum,too slow,too weak,insufficient,can t,not es,not son,not está,not é,not são,not jest,not są,not се,není,nejsou,desteklenmez,desteklenmiyor,nicht,keine,pas,nie,não,ikke,inte,niet,не,unsupported,incompatible,cannot,isn t,aren t,won t,doesn t,don t,非対応,対象外',
  except: 'avoid,excluding,excludes,without,außer,sauf,excepto,exceto,кроме,крім',
  optional: 'optionally,optionnel,opcional,preferred,preferably,ideally',
  '*': '×',
  // These negations name a way to play, so they rule out no part: "No RT: GTX 1070".
  basicmode: 'not raytracing,non raytracing,except raytracing,not vr,non vr,except vr,not dlss,except dlss',
  highend: 'high end,vr ready,vr capable',
  midrange: 'mid range,mid tier',
  tflops: 'tflop,teraflop,teraflops',
  // "PS 4.0" and "PS3" stay pixel shader versions.
  console: 'ps 4,ps 5,playstation,xbox,nintendo',
  only: 'exclusively,nur,uniquement,seulement,solamente,apenas,somente,tylko,pouze,alleen,kun,endast,sadece,yalnızca,само,только,лише,тільки,のみ',

  bit: 'bits',
  resolution: 'px,pixels',
  driver: 'drivers',
  score: 'passmark,mark,benchmark',
  supported:
    'unterstützt,supporté,supportée,supportés,supportées,pris,prise,prises,soportada,soportado,suportada,soportadas,suportadas,suportado,obsługiwane,obsługiwana,podporovány,podporována,поддържа,поддържат,ondersteund,поддерживается,поддерживаются,підтримується',
  recommended: 'empfohlen,recommandé,recomendado,zalecane,aanbevolen,рекомендуется,推奨',
  gb: 'gib,gbs,gig,gigs,gigabytes,gbyte,гб',
  mb: 'mib,mbs,mo,meg,megs,megabyte,megabytes,mbyte,мб,м b',
  ghz: 'gh,g hz,ghtz,gz,ghs,gzh,hgz,gigahertz,ггц',
  mhz: 'megahertz,мгц',
  core: 'cores,core count,cored,kern,kerne,kernen,prozessorkerne,kerner,kärnor,kärnig,cœur,cœurs,coeur,coeurs,núcleo,núcleos,rdzeni,rdzenie,rdzeniowy,jádra,jader,jádrový,çekirdek,çekirdekli,ядра,ядер,ядрен,ядерный,ядерний,コア',
  physical:
    'real,true,physische,physischen,fysieke,fysiske,fysiska,fizyczne,fizycznych,fyzická,fyzických,fiziksel,физически,физических,фізичні,фізичних',
  thread:
    'threads,thread count,hilos,wątki,wątków,vlákna,vláken,tråde,trådar,izlek,потока,потоков,потоки,потоків,нишки,スレッド',
  single: 'one,tek,シングル',
  dual: 'two,duel,double,doble,dos,dois,deux,zwei,twee,två,dubbla,çift,デュアル',
  triple: 'three,tri',
  quad: 'four,quadruple,quatre,cuatro,quatro,vier,fyra,dört,クアッド,クァッド',
  hexa: 'six,hex,seis,sechs,zes,seks,altı,ヘキサ',
  octa: 'eight,octo,huit,ocho,oito,acht,otte,åtta,sekiz,オクタ',
  ten: 'deca,dix,diez,dez,zehn,tien,tio',
  twelve: 'dodeca,douze,doce,doze,zwölf,twaalf,tolv',
  sixteen: 'hexadeca,seize,dieciséis,sechzehn,zestien',
  twentyfour: 'twenty quad',
  thirtytwo: 'thirty dual',
  vram: 'ram,memory,mem,speicher,grafikspeicher,videospeicher,mémoire,memoria,pamięci,paměti,geheugen,videogeheugen,hukommelse,minne,bellek,памяти,видеопамяти,памет,видеопамет,відеопам,メモリ',
  avx2: 'avx 2,avx 2.0',
  avx512: 'avx 512',
  directx: 'dx,direct x,direct 3d,d3d,directx version',
  featurelevel: 'feature level,feature set,fl',
  opengl: 'open gl,ogl,gl',
  shader: 'shaders,sm,shader model,shadermodel,pixelshader,шейдеров,シェーダー',
  raytracing: 'ray tracing,ray traced,raytraced,rt,dxr,трассировка,трассировки,трасування,レイトレーシング',
  dedicated:
    'discrete,non integrated,dedizierte,dédiée,dedicada,dedykowana,dedikovaná,dedikeret,dedikerat,harici,дискретная,дискретна',
  integrated:
    'onboard,non dedicated,on board,built in,inbuilt,igpu,intergrated,integrierte,integriert,intégrée,intégré,intégrées,intégrés,integrada,integrados,zintegrowana,integrovaná,integreret,integrerad,geïntegreerd,geïntegreerde,dahili,встроенная,интегрированная,інтегрована,вбудована,вградена,内蔵,オンボード',
  any: 'anything,whatever,beliebig,beliebige,cualquier,cualquiera,qualquer,dowolna,dowolny,herhangi,любая,любой',
  series: 'serie,seria,serii,serien,serisi,family,řady,серии,серия,серії,シリーズ',
  gen: 'generation,generationen,generación,geração,generacji,generace,generatie,nesil,поколения,покоління,поколение,世代',
  laptop:
    'mobile,mobility,notebook,laptops,mobil,portable,portátil,portátiles,laptopa,laptopie,notebooku,bærbar,bärbar,dizüstü,ноутбук,ноутбука,ноутбуке,ноутбуці,ноутбуков,ноутбуків,лаптоп,мобильная,ノート',
  desktop: 'non laptop',
  maxq: 'max q',
  cpu: 'processor,processors,prozessor,processeur,procesador,processador,procesor,процессор,процесор,apu',
  graphics: 'graphic',
  geforce: 'ge force,g force,gf',
  nvidia: 'nv,n vidia',
  athlon: 'althon,anthlon,athalon',
  duo: 'c2 d',
  // These include the Cyrillic letters that look like Latin ones.
  i3: 'i 3,і 3',
  i5: 'i 5,і 5',
  i7: 'i 7,і 7',
  i9: 'i 9,і 9',
  ti: '- ti,т i,ті',
  xt: 'хт',
  x: 'х',
  k: 'к',

  zen2: 'zen 2',
  zen3: 'zen 3',
  zen4: 'zen 4',
  zen5: 'zen 5',
  gma: 'media accelerator',
};

export const SEPARATOR_KINDS: ReadonlyMap<string, SeparatorKind> = new Map([
  ['or', 'or'],
  [',', 'comma'],
  ['and', 'comma'],
  [':', 'comma'],
  ['-', 'comma'],
  ['(', 'open'],
  [')', 'close'],
  ['.', 'stop'],
]);

/** Maps each folded spelling, of one or two words, to its canonical word. */
export const getCanonicalWords = createLazy(() => {
  const canonicalWords = new Map<string, string>();
  for (const [canonicalWord, spellings] of Object.entries(SPELLINGS)) {
    for (const spelling of foldText(spellings).split(',')) canonicalWords.set(spelling, canonicalWord);
  }
  return canonicalWords;
});
