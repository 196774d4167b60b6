import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SymbolTile } from '../../../components/canvas/ObjectSymbol';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { getObjectTypeName } from '../../../features/attributes/objectTypes';

/** `entries` is the result of rankObjectTypes. */
export function ObjectTypeField({ entries, ...props }) {
  const { t } = useTranslation();
  const options = useMemo(
    () =>
      entries.map(({ objectType, nameKey, notation, objectCount }) => ({
        value: objectType,
        label: t(nameKey),
        subtitle:
          objectCount > 0
            ? t('attributes.objectCount', {
                notation: t(notation.nameKey),
                count: objectCount,
              })
            : t(notation.nameKey),
        leading: (
          <SymbolTile diagramType={notation.type} fields={{ objectType }} />
        ),
      })),
    [entries, t],
  );
  return (
    <ChoiceField
      options={options}
      text={props.value && getObjectTypeName(t, props.value)}
      {...props}
    />
  );
}
