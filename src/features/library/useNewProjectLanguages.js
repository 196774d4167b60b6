import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

/** Returns the model languages of a new project, the default first. */
export function useNewProjectLanguages() {
  const { i18n } = useTranslation();
  const languages = useSelector(state => state.settings.modelLanguages);
  return languages ?? [i18n.language];
}
