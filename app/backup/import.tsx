import { Redirect } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { ImportPreviewScreen } from '@/components/backup/ImportPreviewScreen';
import { useAppDispatch, useAppSelector } from '@/context/store/hooks';
import { importFileClosed, selectPendingImport } from '@/context/store/sessionSlice';

export default function ImportRoute(): ReactNode {
  const dispatch = useAppDispatch();
  const pendingImport = useAppSelector(selectPendingImport);

  // The opened file can hold 20 MB of photos.
  useEffect(() => () => void dispatch(importFileClosed()), [dispatch]);

  return pendingImport ? <ImportPreviewScreen {...pendingImport} /> : <Redirect href="/backup" />;
}
