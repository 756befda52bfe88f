// Every pattern in this module reads folded text.

/** "4 gb vram", "video memory", "grafikspeicher" */
export const VRAM_WORD =
  /\bv-?ram|(?:video|graphics?|gpu)(?: card)? ?(?:ram|mem)|(?:grafik|video)(?:speicher|geheugen|minne|hukommelse)|memo[a-z]+ (?:de )?video|в[иі]део ?пам|ヒテオメモリ/;
/** "8 gb ram", "8 gb de memoria" */
export const RAM_WORD =
  /(?:\b|[gm]b)ram\b|memory|memoria|memoire|arbeitsspeicher|geheugen|pamiec|メモリ|оз[пу]/;
/** "20 gb available space", "500 mb on disk" */
export const STORAGE_WORD =
  /storage|space|\bdis[ck]|drive\b|\b(?:hdd|ssd)\b|espac|spazio|speicherplatz|dysk|диск|容量/;
/** "ssd required", "solid-state drive" */
export const SSD_WORD = /ssd|nvme|solid.state/;
/** "ray tracing", "raytracing", "трасування променів" */
export const RAY_TRACING =
  /ray.?trac|\bdxr\b|trazado de rayos|tracado de raios|sledzeni. promieni|isin izleme|трас+[а-я]+ (?:луч|промен|на лъч)|レイトレ/;
/** "directx 9.0c", "dx11", "directx version 12 ultimate". Groups: version, "ultimate". */
export const DIRECTX_VERSION =
  /(?:direct ?x|direct3d|\bdx|\bd3d)[ :-]*(?:version +|v)?(\d{1,2}(?:\.\d)?)(?!\d)( ultimate)?/;
/** A value that states nothing: "TBD", "n/a" */
export const PLACEHOLDER =
  /^(?:tb[acd]|n\/?a|none|not specified|to be (?:announced|determined|confirmed)|[?.]+)\.?$/i;
/** "or" in the languages with Latin script. */
export const LATIN_CONJUNCTION = /or|oder|ou|of?|lub|nebo|eller|veya/;
export const DIGIT = /\d/;
