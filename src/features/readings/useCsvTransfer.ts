import { useRef } from 'react';
import { useAppDispatch, useAppNavigation } from '../../app/hooks';
import { exportReadings } from './csv/exportReadings';
import { importReadings } from './csv/importReadings';
import {
  describeExportError,
  describeImport,
  describeImportError,
  type TransferReport,
} from './csv/transferReport';

export function useCsvTransfer() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isRunning = useRef(false);

  async function runTransfer(transfer: () => Promise<TransferReport | null>) {
    // Android rejects a second share sheet or picker while one is open.
    if (isRunning.current) return;
    isRunning.current = true;
    const report = await transfer();
    isRunning.current = false;
    if (report) navigation.navigate('TransferReport', report);
  }

  return {
    startImport: () =>
      runTransfer(() =>
        dispatch(importReadings()).match(
          (summary) => summary && describeImport(summary),
          describeImportError,
        ),
      ),
    startExport: () =>
      runTransfer(() => dispatch(exportReadings()).match(() => null, describeExportError)),
  };
}
