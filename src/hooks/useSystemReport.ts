import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { LIMITS } from '@/src/data/schemas/limits';
import { decodeText } from '@/src/utils/format/decodeText';
import { parseSystemReport } from '@/src/utils/reports/parseSystemReport';
import type { SystemReport } from '@/src/utils/reports/types';

import { showToast } from './feedback';
import { useSharing } from './useSharing';

type ReportState = { status: 'idle' | 'unrecognized' | 'too_large' } | { status: 'ok'; report: SystemReport };

export interface ReportReader {
  state: ReportState;
  /** Survives `reset`, so the user can correct the list and read it again. */
  typedText: string;
  setTypedText: (text: string) => void;
  readText: (text: string) => void;
  readFromClipboard: () => Promise<void>;
  readFromFile: () => Promise<void>;
  reset: () => void;
}

export function useSystemReport(): ReportReader {
  const { t } = useTranslation();
  const { files } = useServices();
  const { readClipboard } = useSharing();
  const [state, setState] = useState<ReportState>({ status: 'idle' });
  const [typedText, setTypedText] = useState('');

  function readText(text: string): void {
    if (text.length > LIMITS.systemReportBytes) return setState({ status: 'too_large' });
    const report = parseSystemReport(text);
    setState(report ? { status: 'ok', report } : { status: 'unrecognized' });
  }

  async function readFromClipboard(): Promise<void> {
    const text = await readClipboard();
    if (text !== null) readText(text);
  }

  async function readFromFile(): Promise<void> {
    const result = await files.pickFile(LIMITS.systemReportBytes).catch(() => null);
    if (result === null) showToast('error', t('error.fileUnreadable'));
    else if (result.status === 'too_large') setState({ status: 'too_large' });
    else if (result.status === 'ok') readText(decodeText(result.bytes));
  }

  return {
    state,
    typedText,
    setTypedText,
    readText,
    readFromClipboard,
    readFromFile,
    reset: () => setState({ status: 'idle' }),
  };
}
