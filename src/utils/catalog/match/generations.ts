/** Intel code name → Core generation, the leading digits of its model numbers. */
export const CORE_GENERATIONS = {
  nehalem: 1,
  sandy: 2,
  sandybridge: 2,
  ivy: 3,
  ivybridge: 3,
  haswell: 4,
  broadwell: 5,
  skylake: 6,
  kaby: 7,
  coffee: 8,
  comet: 10,
  rocket: 11,
  alder: 12,
  raptor: 13,
};

/** Zen version → the leading digit of its Ryzen model numbers. */
export const RYZEN_GENERATIONS = { zen2: 3, zen3: 5, zen4: 7, zen5: 9 };

export const GENERATIONS: ReadonlyMap<string, number> = new Map(
  Object.entries({ ...CORE_GENERATIONS, ...RYZEN_GENERATIONS }),
);
