import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectSymbol } from '../../../components/canvas/ObjectSymbol';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { FormField } from '../../../components/fields/FormField';
import { LinesField } from '../../../components/fields/LinesField';
import { SuggestingTextField } from '../../../components/fields/SuggestingTextField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { EdgeSymbol } from '../../../components/canvas/EdgeSymbol';
import { listVisibleFields } from '../../../diagram/notations/registry';
import { getElementName } from '../../../features/editor/getElementName';
import { getBuiltInName } from '../bindings';

function ElementSymbol({ model, element }) {
  return element.objectType ? (
    <ObjectSymbol diagramType={model.diagram.type} fields={element} />
  ) : (
    <EdgeSymbol model={model} fields={element} />
  );
}

function BuiltInField({ model, element, field, languageOrder }) {
  const { t } = useTranslation();
  const props = { name: getBuiltInName(field.key), label: t(field.nameKey) };
  // A field that comes and goes has its own row, so that it does not resize a neighbor.
  const isCompact = !field.isVisible && !field.listSuggestions;

  function createVariantOption({ value, nameKey }) {
    const builtIn = { ...element.builtIn, [field.key]: value };
    return {
      value,
      label: t(nameKey),
      leading: (
        <ElementSymbol model={model} element={{ ...element, builtIn }} />
      ),
    };
  }

  function createObjectOption(object) {
    return {
      value: object.id,
      label: getElementName(t, model, object.id, languageOrder),
      leading: <ElementSymbol model={model} element={object} />,
    };
  }

  switch (field.type) {
    case 'boolean':
      return <FormField component={SwitchField} {...props} />;
    case 'lines':
      return <FormField component={LinesField} {...props} />;
    case 'choice':
      return (
        <FormField
          component={ChoiceField}
          options={field.listOptions(element, model).map(createVariantOption)}
          isCompact={isCompact}
          {...props}
        />
      );
    case 'object':
      return (
        <FormField
          component={ChoiceField}
          options={field.listCandidates(element, model).map(createObjectOption)}
          placeholder={t('inspector.fields.none')}
          // A boundary object cannot exist without its host.
          isClearable={field.key !== 'hostId'}
          {...props}
        />
      );
    default:
      return (
        <FormField
          component={SuggestingTextField}
          suggestions={field.listSuggestions?.(model)}
          isCompact={isCompact}
          {...props}
        />
      );
  }
}

/** The fields that the notation defines for `element`, which holds the form's current input. */
export const BuiltInFields = memo(function BuiltInFields({
  model,
  element,
  languageOrder,
}) {
  return listVisibleFields(model, element).map(field => (
    <BuiltInField
      key={field.key}
      model={model}
      element={element}
      field={field}
      languageOrder={languageOrder}
    />
  ));
});
