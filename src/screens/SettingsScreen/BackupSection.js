import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Divider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import { useShareSheet } from '../../components/useShareSheet';
import { usePendingTask } from '../../hooks/usePendingTask';
import { exportBackup, readBackup } from '../../redux/backupThunks';
import { selectMatches } from '../../redux/matchesSlice';
import { ImportDialog } from './ImportDialog';
import { SettingRow } from './SettingRows';

export function BackupSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasMatches = useSelector((state) => selectMatches(state).length > 0);
  const [isExporting, runShare] = useShareSheet();
  const [pendingImport, runTask] = usePendingTask();
  const [importResult, setImportResult] = useState(null);

  function startExport() {
    if (hasMatches) {
      runShare(() => dispatch(exportBackup()), t('backup.exportFailed'));
    } else {
      showErrorToast(t('backup.nothingToExport'));
    }
  }

  function startImport() {
    runTask('import', () =>
      dispatch(readBackup()).then(setImportResult, (error) => setImportResult({ error })),
    );
  }

  return (
    <Section title={t('backup.title')}>
      <SettingRow
        icon="tray-arrow-up"
        title={t('backup.export')}
        description={t('backup.exportDescription')}
        trailing={isExporting && <ActivityIndicator />}
        onPress={startExport}
      />
      <Divider />
      <SettingRow
        icon="tray-arrow-down"
        title={t('backup.import')}
        description={t('backup.importDescription')}
        trailing={pendingImport !== null && <ActivityIndicator />}
        onPress={startImport}
      />
      {importResult && <ImportDialog result={importResult} onClose={() => setImportResult(null)} />}
    </Section>
  );
}
