import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Field } from '../../../components/common/Field';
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
  onCreate,
  ...props
}) {
  const { t } = useTranslation();
  if (diagrams.length === 0) {
    return (
      <Field label={props.label}>
        <Button
          variant="outlined"
          icon="add-link"
          label={t('project.newDiagram')}
          onPress={onCreate}
        />
      </Field>
    );
  }
  const isLinked = diagrams.some(({ id }) => id === value);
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
        <Button
          variant="outlined"
          label={isLinked ? t('inspector.link.open') : t('common.create')}
          onPress={isLinked ? () => onOpen(value) : onCreate}
        />
      }
      {...props}
    />
  );
}
