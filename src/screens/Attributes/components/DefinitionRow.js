import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { resolveText } from '../../../diagram/model/localizedText';
import { joinDetails } from '../../../diagram/text/joinDetails';
import { DATA_TYPES } from '../../../features/attributes/attributeValues';
import { useLanguageOrder } from '../../../features/languages/useLanguageOrder';

const MAX_LISTED_OPTION_COUNT = 5;

function summarizeOptions(options) {
  const summary = options.slice(0, MAX_LISTED_OPTION_COUNT).join(', ');
  return options.length > MAX_LISTED_OPTION_COUNT ? `${summary}, …` : summary;
}

export function DefinitionRow({ definition, ...rowProps }) {
  const { t } = useTranslation();
  const { projectId, name, dataType, options, required } = definition;
  const { text, isFallback } = resolveText(name, useLanguageOrder(projectId));
  const { icon, nameKey } = DATA_TYPES[dataType];
  const subtitle = joinDetails([t(nameKey), summarizeOptions(options)]);
  return (
    <ListRow
      aria-label={[text, subtitle, required && t('attributes.required')]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile icon={icon} />}
      title={text}
      subtitle={subtitle}
      isItalic={isFallback}
      accessory={
        required && <Badge tone="accent" label={t('attributes.required')} />
      }
      {...rowProps}
    />
  );
}
