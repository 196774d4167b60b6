import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';

/** Returns the locale for dates and numbers: the interface language, with the device's region for it. */
export function useFormatLocale() {
  const { language } = useTranslation().i18n;
  const deviceTags = useServices().locale.getLanguageTags();
  return deviceTags.find(tag => tag.split('-')[0] === language) ?? language;
}
