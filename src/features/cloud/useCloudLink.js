import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { joinDetails } from '../../diagram/text/joinDetails';
import { selectSettings } from '../settings/settingsSlice';
import { connectCloudService } from './cloudThunks';
import { ConnectSheet } from './ConnectSheet';

/**
 * Returns { cloudLink, statusText, requestCloudLink }. `requestCloudLink` asks for a provider
 * and resolves the new link, or null when the user declines.
 */
export function useCloudLink() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showOverlay } = useOverlays();
  const cloudLink = useSelector(state => selectSettings(state).cloudLink);
  const statusText = cloudLink
    ? joinDetails([cloudLink.provider, cloudLink.accountLabel])
    : t('exports.cloud.notConnected');

  async function requestCloudLink() {
    const account = await showOverlay(close => (
      <ConnectSheet onClose={close} />
    ));
    return account ? dispatch(connectCloudService(account)) : null;
  }

  return { cloudLink, statusText, requestCloudLink };
}
