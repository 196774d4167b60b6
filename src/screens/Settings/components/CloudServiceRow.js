import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { RADII } from '../../../constants/dimensions';
import { useOverlays } from '../../../context/OverlayContext';
import { disconnectCloudService } from '../../../features/cloud/cloudThunks';
import { useCloudLink } from '../../../features/cloud/useCloudLink';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** The Settings row that connects and disconnects the cloud file service. */
export function CloudServiceRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showConfirmation, showToast } = useOverlays();
  const { cloudLink, statusText, requestCloudLink } = useCloudLink();

  const [connectService] = useAsyncAction(async () => {
    const newLink = await requestCloudLink();
    if (newLink) {
      showToast({
        message: t('exports.cloud.connected', { provider: newLink.provider }),
      });
    }
  });

  const [disconnectService] = useAsyncAction(async () => {
    const { provider } = cloudLink;
    const isConfirmed = await showConfirmation({
      icon: 'cloud-off',
      title: t('exports.cloud.disconnectTitle', { provider }),
      message: t('exports.cloud.disconnectMessage'),
      confirmLabel: t('exports.cloud.disconnect'),
    });
    if (isConfirmed) {
      await dispatch(disconnectCloudService());
      showToast({ message: t('exports.cloud.disconnected', { provider }) });
    }
  });

  return (
    <ListRow
      icon="cloud-upload"
      title={t('exports.destinations.cloudService')}
      subtitle={statusText}
      accessory={
        <Button
          variant="outlined"
          isCompact
          label={
            cloudLink
              ? t('exports.cloud.disconnect')
              : t('exports.cloud.connect')
          }
          onPress={cloudLink ? disconnectService : connectService}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
});
