import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { ImportError } from '../../formats/ImportError';
import { useBusyDialog } from '../../hooks/useBusyDialog';
import { useNewProjectLanguages } from '../library/useNewProjectLanguages';
import { getFailureKey } from '../storage/getFailureKey';
import { storeFile } from './importThunks';

function describeFailure(t, error) {
  if (error instanceof ImportError) {
    return {
      title: t('imports.unreadableTitle'),
      message: t(error.messageKey, error.values),
    };
  }
  return {
    title: t('imports.failedTitle'),
    message: t(getFailureKey(error)),
  };
}

/** Returns the steps of an import. None rejects; `destination` holds the options of storeFile. */
export function useFileImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { documentPicker } = useServices();
  const { showConfirmation } = useOverlays();
  const runWhileBusy = useBusyDialog();
  const [language] = useNewProjectLanguages();

  function reportFailure(error) {
    if (!(error instanceof ImportError)) {
      console.warn(error);
    }
    return showConfirmation({
      ...describeFailure(t, error),
      icon: 'error-outline',
      isDestructive: true,
    });
  }

  async function importLocalFile(file, destination) {
    try {
      const summary = await runWhileBusy(t('imports.importing'), () =>
        dispatch(storeFile(file, { language, ...destination })),
      );
      navigation.dispatch(StackActions.push('ImportSummary', summary));
    } catch (error) {
      await reportFailure(error);
    }
  }

  async function importPickedFile(destination) {
    const file = await documentPicker.pickFile().catch(reportFailure);
    if (file) {
      await importLocalFile(file, destination);
    }
  }

  return { importLocalFile, importPickedFile, reportFailure };
}
