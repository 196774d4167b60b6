import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { updateElement } from '../../diagram/model/draft';
import { findElement } from '../../diagram/model/queries';
import { keepEdgesValid } from '../../diagram/operations/edges/refitEdges';
import { listIncidentEdges } from '../../diagram/operations/roles';
import { isDeepEqual } from '../../diagram/isDeepEqual';
import { useEdit } from '../../features/editor/useEdit';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStableValue } from '../../hooks/useStableValue';
import {
  applyInputs,
  createFormSchema,
  getStoredInputs,
  listBindings,
} from './bindings';

/** A built-in field, such as the trigger of an event, can decide which edges an object may have. */
function replaceElement(draft, element) {
  const storedElement = findElement(draft, element.id);
  if (isDeepEqual(element, storedElement)) {
    return;
  }
  const affectedEdges =
    element.builtIn === storedElement.builtIn
      ? []
      : listIncidentEdges(draft, [element]);
  keepEdgesValid(draft, affectedEdges, () =>
    updateElement(draft, element.id, element),
  );
}

/**
 * Returns the inspector's form for `element`:
 * - editedElement: `element` with the valid input applied
 * - styledElement: the same with its stored label, description and attributes, so typing those does not change it
 * - saveInput(onSaved): validates, saves as one undo step and calls `onSaved`
 * - leaveForm(onLeave): the same, but an unchanged form is not validated
 * - runStructureEdit(operation, replacedNames): applies an undo step of its own, and keeps the
 *   user's input, except in the inputs `replacedNames`
 */
export function useElementForm(model, element, definitions) {
  const locale = useFormatLocale();
  const { runEdit, getModel } = useEdit(model.diagram.id);
  const bindings = useMemo(
    () => listBindings(model, element, definitions, locale),
    [model, element, definitions, locale],
  );
  const resolver = useMemo(
    () => zodResolver(createFormSchema(bindings)),
    [bindings],
  );
  const storedInputs = getStoredInputs(bindings);
  const form = useForm({ defaultValues: storedInputs, resolver });
  const inputs = useWatch({ control: form.control });
  const { editedElement, hasInvalidInput } = applyInputs(
    element,
    bindings,
    inputs,
  );
  const hasChanges = hasInvalidInput || !isDeepEqual(editedElement, element);

  function saveInput(onSaved) {
    const submitForm = form.handleSubmit(() => {
      const edit = applyInputs(element, bindings, form.getValues());
      const { refusalKey } = runEdit(draft =>
        replaceElement(draft, edit.editedElement),
      );
      if (!refusalKey) {
        onSaved();
      }
    });
    return submitForm();
  }

  function runStructureEdit(operation, replacedNames = []) {
    if (runEdit(operation).refusalKey) {
      return;
    }
    const newModel = getModel();
    const newElement = findElement(newModel, element.id);
    const newInputs = getStoredInputs(
      listBindings(newModel, newElement, definitions, locale),
    );
    for (const name of Object.keys({ ...storedInputs, ...newInputs })) {
      const input = form.getValues(name);
      const isReplaced =
        replacedNames.includes(name) || isDeepEqual(input, storedInputs[name]);
      if (isReplaced && !isDeepEqual(input, newInputs[name])) {
        form.setValue(name, newInputs[name]);
      }
    }
  }

  const { label, description, attributes } = element;
  return {
    form,
    editedElement,
    styledElement: useStableValue({
      ...editedElement,
      label,
      description,
      attributes,
    }),
    hasChanges,
    saveInput,
    leaveForm: useStableCallback(onLeave =>
      hasChanges ? saveInput(onLeave) : onLeave(),
    ),
    runStructureEdit: useStableCallback(runStructureEdit),
  };
}
