import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { findElement, listObjects } from '../../diagram/model/queries';
import { getModelNotation } from '../../diagram/operations/roles';
import { useLanguageOrder } from '../languages/useLanguageOrder';
import { selectModel } from './editorSelectors';
import { useEdit } from './useEdit';

/** A tree that is only a root starts with it selected, since everything is added to it. */
function createInitialState(model) {
  const objects = listObjects(model);
  const hasOnlyRoot = getModelNotation(model).isTree && objects.length === 1;
  return {
    selectedId: hasOnlyRoot ? objects[0].id : null,
    // { elementId, relatedIds }. A new object for each request, so that a repeated one takes effect.
    highlight: null,
    // See useLabelMode and useTargetMode. At most one of them is set.
    labelMode: null,
    targetMode: null,
  };
}

/**
 * Returns the model, selection and modes of an open diagram, with the functions of useEdit.
 * `getState` sees an `updateState` at once, because several key events can arrive before a render.
 */
export function useEditorState(diagramId) {
  const model = useSelector(state => selectModel(state, diagramId));
  const languageOrder = useLanguageOrder(model.diagram.projectId);
  const edit = useEdit(diagramId);
  const [state, setState] = useState(() => createInitialState(model));
  const latestState = useRef(state);
  const hasElement = elementId => findElement(model, elementId) !== null;

  return {
    ...edit,
    diagramId,
    model,
    notation: getModelNotation(model),
    languageOrder,
    selectedId: hasElement(state.selectedId) ? state.selectedId : null,
    highlight: state.highlight,
    labelMode: hasElement(state.labelMode?.elementId) ? state.labelMode : null,
    targetMode: hasElement(state.targetMode?.elementId)
      ? state.targetMode
      : null,
    getState: () => latestState.current,
    updateState(changes) {
      latestState.current = {
        ...latestState.current,
        highlight: null,
        ...changes,
      };
      setState(latestState.current);
    },
  };
}
