import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { getIconPath } from '../../diagram/icons/iconLibrary';
import { useSetting } from '../../features/settings/useSetting';
import { getIconName } from './iconSections';
import { IconSheet } from './IconSheet';
import { LibraryIcon } from './LibraryIcon';
import { SelectField } from './SelectField';

const MAX_RECENT_COUNT = 12;

/** `value` is the id of a library icon, or null. */
export function IconField({ label, value, onChange }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const [recentIconIds, saveRecentIconIds] = useSetting('recentIconIds');
  const hasIcon = getIconPath(value) !== null;

  async function pickIcon() {
    const iconId = await showOverlay(close => (
      <IconSheet
        title={label}
        selectedId={value}
        recentIconIds={recentIconIds}
        onClose={close}
      />
    ));
    if (iconId) {
      onChange(iconId);
      saveRecentIconIds(
        [...new Set([iconId, ...recentIconIds])].slice(0, MAX_RECENT_COUNT),
      );
    }
  }

  return (
    <SelectField
      label={label}
      text={hasIcon ? getIconName(t, value) : null}
      placeholder={t('inspector.fields.none')}
      leading={hasIcon && <LibraryIcon iconId={value} size={26} />}
      onPress={pickIcon}
      onClear={() => onChange(null)}
    />
  );
}
