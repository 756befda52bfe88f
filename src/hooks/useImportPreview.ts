import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectDocument } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { commitImport } from '@/context/store/thunks/importThunks';
import type { StoredDocument } from '@/src/data/schemas/document';
import type { ExportFile } from '@/src/data/schemas/exportFile';
import { LIMITS } from '@/src/data/schemas/limits';
import {
  countRigsAfterImport,
  createRigImports,
  exceedsRigLimit,
  getNewProfiles,
  type ImportAction,
  type RigImport,
} from '@/src/utils/backup/importPlan';

import { showToast } from './feedback';
import { useSave } from './useSave';

export interface ImportPreview {
  savedRigs: StoredDocument['rigs'];
  rigImports: RigImport[];
  setRigAction: (rigImport: RigImport, action: ImportAction) => void;
  rigCountAfter: number;
  isOverRigLimit: boolean;
  /** Deleting a saved rig would let the user add one of the file's. */
  needsFreeSlot: boolean;
  newProfileCount: number;
  isWithinProfileLimit: boolean;
  includesProfiles: boolean;
  setIncludesProfiles: (includesProfiles: boolean) => void;
  confirmImport: () => Promise<void>;
}

export function useImportPreview(file: ExportFile): ImportPreview {
  const { t } = useTranslation();
  const save = useSave();
  const liveDocument = useAppSelector(selectDocument);
  // The preview keeps showing the confirmed state while the import changes the document and the screen closes.
  const [confirmedDocument, setConfirmedDocument] = useState<StoredDocument | null>(null);
  const document = confirmedDocument ?? liveDocument;

  // Choices are revised when the saved rigs change, as when the user deletes one to make room.
  const [choices, setChoices] = useState<{ savedRigs: StoredDocument['rigs']; rigImports: RigImport[] }>();
  const rigImports =
    choices?.savedRigs === document.rigs
      ? choices.rigImports
      : createRigImports(file, document, choices?.rigImports);

  const [areProfilesChecked, setAreProfilesChecked] = useState(true);
  const newProfiles = getNewProfiles(file.requirementProfiles ?? [], document);
  const isWithinProfileLimit = document.profiles.length + newProfiles.length <= LIMITS.profileCount;
  const includesProfiles = areProfilesChecked && isWithinProfileLimit && newProfiles.length > 0;

  function setRigAction(target: RigImport, action: ImportAction): void {
    setChoices({
      savedRigs: document.rigs,
      rigImports: rigImports.map((rigImport) =>
        rigImport.rig === target.rig ? { ...rigImport, action, isUserChoice: true } : rigImport,
      ),
    });
  }

  async function confirmImport(): Promise<void> {
    if (confirmedDocument) return;
    setConfirmedDocument(document);
    const isSaved = await save(commitImport({ rigImports, profiles: includesProfiles ? newProfiles : [] }));
    if (!isSaved) return setConfirmedDocument(null);
    showToast('success', t('import.done'));
    router.dismissTo('/');
  }

  const isOverRigLimit = exceedsRigLimit(document, rigImports);
  const isFull = document.rigs.length === LIMITS.rigCount;

  return {
    savedRigs: document.rigs,
    rigImports,
    isOverRigLimit,
    needsFreeSlot: isFull ? rigImports.length > 0 : isOverRigLimit && document.rigs.length > 0,
    setRigAction,
    rigCountAfter: countRigsAfterImport(document, rigImports),
    newProfileCount: newProfiles.length,
    isWithinProfileLimit,
    includesProfiles,
    setIncludesProfiles: setAreProfilesChecked,
    confirmImport,
  };
}
