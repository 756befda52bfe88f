import { File } from 'expo-file-system';

/** Deletes a temporary or incomplete file at `uri`. Never throws. */
export function tryDeleteFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // A missing or undeletable file must not replace the result of the operation being cleaned up.
  }
}
