import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportChecklistScreen } from '@/components/rig/report/ReportChecklistScreen';
import { ReportSourceScreen } from '@/components/rig/report/ReportSourceScreen';
import { selectRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useSystemReport } from '@/src/hooks/useSystemReport';

/** Fills the draft of the rig `rigId`, or of a new rig without that parameter. */
export default function SystemReportRoute(): ReactNode {
  const { rigId } = useLocalSearchParams<{ rigId?: string }>();
  const savedRig = useAppSelector((state) => selectRig(state, rigId ?? null));
  const reader = useSystemReport();
  if (reader.state.status !== 'ok') return <ReportSourceScreen reader={reader} />;
  return <ReportChecklistScreen report={reader.state.report} savedRig={savedRig} onReset={reader.reset} />;
}
