import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { getLanguageName } from '../../i18n/modelLanguages';
import { RowCard } from '../cards/RowCard';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { LanguageBadge } from './LanguageBadge';
import { LanguageSheet } from './LanguageSheet';

function LanguageMenuButton({ language, onSetDefault, onRemove }) {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const anchorRef = useRef(null);

  function showLanguageMenu() {
    showMenu({
      anchorRef,
      title: getLanguageName(language),
      items: [
        {
          icon: 'star-outline',
          label: t('languages.setDefault'),
          onPress: () => onSetDefault(language),
        },
        {
          icon: 'delete',
          label: t('languages.remove'),
          isDestructive: true,
          onPress: () => onRemove(language),
        },
      ],
    });
  }

  return (
    <IconButton
      ref={anchorRef}
      icon="more-vert"
      label={t('languages.actionsFor', {
        name: getLanguageName(language),
      })}
      style={styles.menuButton}
      onPress={showLanguageMenu}
    />
  );
}

/** A card of model languages. Each callback receives a language code. The default cannot be removed. */
export function LanguageListEditor({
  languages,
  defaultLanguage,
  onAdd,
  onRemove,
  onSetDefault,
}) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  async function chooseLanguage() {
    const language = await showOverlay(close => (
      <LanguageSheet excludedLanguages={languages} onClose={close} />
    ));
    if (language) {
      onAdd(language);
    }
  }

  return (
    <RowCard>
      {languages.map(language => (
        <ListRow
          key={language}
          leading={<LanguageBadge language={language} />}
          title={getLanguageName(language)}
          accessory={
            language === defaultLanguage && (
              <Badge tone="accent" label={t('languages.default')} />
            )
          }
          trailing={
            language !== defaultLanguage && (
              <LanguageMenuButton
                language={language}
                onSetDefault={onSetDefault}
                onRemove={onRemove}
              />
            )
          }
        />
      ))}
      <ListRow
        icon="add"
        title={t('languages.add')}
        aria-label={t('languages.add')}
        style={styles.addRow}
        onPress={chooseLanguage}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  menuButton: { margin: -10 },
  addRow: { gap: 18, paddingLeft: 20 },
});
