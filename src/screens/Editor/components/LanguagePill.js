import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Pill } from '../../../components/common/Pill';
import { useOverlays } from '../../../context/OverlayContext';
import { languageActivated } from '../../../features/languages/languagesSlice';
import { selectProject } from '../../../features/library/librarySelectors';
import { getLanguageName } from '../../../i18n/modelLanguages';

/** Switches the model language. With only one, it leads to the screen that adds more. */
export function LanguagePill({ editor }) {
  const { projectId } = editor.model.diagram;
  const [activeLanguage] = editor.languageOrder;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showMenu } = useOverlays();
  const anchorRef = useRef(null);
  const languages = useSelector(
    state => selectProject(state, projectId).languages,
  );

  function openLanguages() {
    navigation.navigate('Languages', { projectId });
  }

  function showLanguages() {
    showMenu({
      anchorRef,
      title: t('editor.language.title'),
      items: [
        ...languages.map(language => ({
          icon: 'translate',
          label: getLanguageName(language),
          isSelected: language === activeLanguage,
          onPress: () => dispatch(languageActivated({ projectId, language })),
        })),
        {
          icon: 'settings',
          label: t('editor.language.manage'),
          onPress: openLanguages,
        },
      ],
    });
  }

  return (
    <Pill
      ref={anchorRef}
      aria-label={t('editor.language.switch', {
        language: getLanguageName(activeLanguage),
      })}
      icon="translate"
      label={activeLanguage.toUpperCase()}
      trailingIcon="arrow-drop-down"
      onPress={languages.length > 1 ? showLanguages : openLanguages}
    />
  );
}
