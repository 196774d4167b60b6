import { useTranslation } from 'react-i18next';
import { useFormatLocale } from '../../hooks/useFormatLocale';

/** Returns the `format` of convertValue and convertToText. */
export function useValueFormat() {
  const { t } = useTranslation();
  return {
    locale: useFormatLocale(),
    yesText: t('inspector.fields.yes'),
    noText: t('inspector.fields.no'),
  };
}
