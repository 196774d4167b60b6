import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { IconTile } from '../../../components/common/IconTile';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { getText } from '../../../diagram/model/localizedText';
import { getNotation } from '../../../diagram/notations/registry';

/** `value` is the id of one of `diagrams`. The id of a deleted diagram shows as no link. */
export function LinkField({
  value,
  diagrams,
  languageOrder,
  onOpen,
  ...props
}) {
  const { t } = useTranslation();
  const options = diagrams.map(({ id, name, type }) => ({
    value: id,
    label: getText(name, languageOrder),
    subtitle: t(getNotation(type).nameKey),
    leading: <IconTile icon={getNotation(type).icon} />,
  }));
  return (
    <ChoiceField
      value={value}
      options={options}
      placeholder={t('inspector.fields.none')}
      icon="add-link"
      isClearable
      action={
        diagrams.some(({ id }) => id === value) && (
          <Button
            variant="outlined"
            label={t('inspector.link.open')}
            onPress={() => onOpen(value)}
          />
        )
      }
      {...props}
    />
  );
}
