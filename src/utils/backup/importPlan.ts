import type { StoredDocument } from '@/src/data/schemas/document';
import type { ExportedRig, ExportFile } from '@/src/data/schemas/exportFile';
import { LIMITS } from '@/src/data/schemas/limits';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import { findRig } from '@/src/utils/document/documentChanges';

export type ImportAction = 'skip' | 'add' | 'replace';

/** One rig of the file and what the import does with it. */
export interface RigImport {
  rig: ExportedRig;
  /** How the phone's rig with the same id relates to this one. */
  conflict: 'none' | 'replaceable' | 'stored_is_newer';
  action: ImportAction;
  /** The user chose `action`, so a slot that becomes free does not change it. */
  isUserChoice?: boolean;
}

export interface ImportPlan {
  rigImports: RigImport[];
  profiles: RequirementProfile[];
}

/** Of several rigs with one id, only the first can replace the phone's. */
function getConflict(rig: ExportedRig, file: ExportFile, document: StoredDocument): RigImport['conflict'] {
  const savedRig = findRig(document, rig.id);
  if (!savedRig || file.rigs.find(({ id }) => id === rig.id) !== rig) return 'none';
  return Date.parse(savedRig.updatedAt) > Date.parse(rig.updatedAt) ? 'stored_is_newer' : 'replaceable';
}

export function countRigsAfterImport(document: StoredDocument, rigImports: readonly RigImport[]): number {
  return document.rigs.length + rigImports.filter(({ action }) => action === 'add').length;
}

/**
 * Preselects Replace where it loses nothing newer. Free slots go to unknown rigs first, then to copies.
 * `earlierImports` are choices made before `document` changed; each holds while its conflict is the same.
 */
export function createRigImports(
  file: ExportFile,
  document: StoredDocument,
  earlierImports: readonly RigImport[] = [],
): RigImport[] {
  const rigImports = file.rigs.map((rig, index): RigImport => {
    const conflict = getConflict(rig, file, document);
    const earlierImport = earlierImports[index];
    if (earlierImport?.rig === rig && earlierImport.conflict === conflict) return earlierImport;
    return { rig, conflict, action: conflict === 'replaceable' ? 'replace' : 'skip' };
  });

  const freeSlotCount = Math.max(0, LIMITS.rigCount - countRigsAfterImport(document, rigImports));
  const skipped = rigImports.filter(({ action, isUserChoice }) => action === 'skip' && !isUserChoice);
  const additions = [
    ...skipped.filter(({ conflict }) => conflict === 'none'),
    ...skipped.filter(({ conflict }) => conflict === 'stored_is_newer'),
  ].slice(0, freeSlotCount);
  return rigImports.map((rigImport) =>
    additions.includes(rigImport) ? { ...rigImport, action: 'add' } : rigImport,
  );
}

/** Returns whether the file's rigs need more slots than are free, short of replacing a newer rig. */
export function exceedsRigLimit(document: StoredDocument, rigImports: readonly RigImport[]): boolean {
  const additionCount = rigImports.filter(({ conflict }) => conflict !== 'replaceable').length;
  return document.rigs.length + additionCount > LIMITS.rigCount;
}

/** Returns the actions other than `skip` that are possible for `rigImport`, the default first. */
export function listAvailableActions({ conflict, action }: RigImport, hasFreeSlot: boolean): ImportAction[] {
  const additions: ImportAction[] = hasFreeSlot || action === 'add' ? ['add'] : [];
  if (conflict === 'none') return additions;
  return conflict === 'replaceable' ? ['replace', ...additions] : [...additions, 'replace'];
}

export function getNewProfiles(
  profiles: readonly RequirementProfile[],
  document: StoredDocument,
): RequirementProfile[] {
  const savedIds = new Set(document.profiles.map(({ id }) => id));
  return profiles.filter(({ id }) => !savedIds.has(id));
}
