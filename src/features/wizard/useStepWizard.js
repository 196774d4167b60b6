import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { getModelNotation } from '../../diagram/operations/roles';
import { createWords } from '../../diagram/wizard/createWords';
import { removeRow } from '../../diagram/wizard/editSteps';
import {
  findInsertionPoint,
  getDefaultParticipants,
} from '../../diagram/wizard/insertionPoint';
import { insertSteps } from '../../diagram/wizard/insertSteps';
import { findStep, flattenSteps } from '../../diagram/wizard/steps';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { EMPTY_CAPTURE, hasTypedContent } from './captureSteps';
import { createCaptureActions } from './createCaptureActions';
import { getRowName } from './getRowName';
import { listDiagramNames } from './listNames';
import { finishedCaptureSchema } from './schemas';
import { useListPaste } from './useListPaste';
import { useWizardForm } from './useWizardForm';

function createCapture(t, { model, selectedId, languageOrder }) {
  if (!getModelNotation(model).wizard.participantKeys) {
    return EMPTY_CAPTURE;
  }
  const [who, recipient] = getDefaultParticipants(
    model,
    model.objects[selectedId],
    createWords(t, languageOrder[0]),
  );
  return { ...EMPTY_CAPTURE, who, recipient };
}

/** The state and actions of the wizard of a flow notation. `parameters` are those of the route. */
export function useStepWizard(parameters) {
  const { t } = useTranslation();
  const { hideToast, showConfirmation } = useOverlays();
  const inputRef = useRef(null);
  const { form, model, selectedId, languageOrder, finishWizard } =
    useWizardForm(parameters, {
      schema: finishedCaptureSchema,
      createValues: context => createCapture(t, context),
      hasContent: hasTypedContent,
    });
  const words = createWords(t, languageOrder[0]);
  const point = useMemo(
    () => findInsertionPoint(model, selectedId),
    [model, selectedId],
  );
  const diagramNames = listDiagramNames(model, point, languageOrder);
  const actions = createCaptureActions(form, {
    words,
    diagramNames,
    onAction() {
      // The Undo of a paste would also revert this action.
      hideToast();
      inputRef.current?.focus();
    },
  });

  const pasteActions = useListPaste(form, actions, words);

  const [deleteRow] = useAsyncAction(async rowId => {
    const steps = form.getValues('steps');
    const count =
      flattenSteps(steps).length -
      flattenSteps(removeRow(steps, rowId)).length -
      (findStep(steps, rowId) ? 1 : 0);
    const isConfirmed =
      count === 0 ||
      (await showConfirmation({
        title: t('editor.deletion.title', {
          name: getRowName(t, steps, rowId),
        }),
        message: t('wizard.list.deleteMessage', { count }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      actions.deleteRow(rowId);
    }
  });

  function insertAt(anchorId) {
    const options = {
      steps: form.getValues('steps'),
      selectedId: anchorId,
      words,
    };
    finishWizard(
      draft => insertSteps(draft, options),
      [{ label: t('wizard.addAsNewFlow'), onPress: () => finishAt(null) }],
    );
  }

  function finishAt(anchorId) {
    if (actions.acceptPendingText()) {
      form.handleSubmit(() => insertAt(anchorId))();
    }
  }

  return {
    control: form.control,
    model,
    mapping: getModelNotation(model).wizard,
    languageOrder,
    point,
    diagramNames,
    inputRef,
    actions: {
      ...actions,
      ...pasteActions,
      deleteRow,
      finishCapture: () => finishAt(selectedId),
    },
  };
}
