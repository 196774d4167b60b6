import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getLanguageOrder, getText } from '../../diagram/model/localizedText';
import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useLanguageOrder } from '../languages/useLanguageOrder';
import { selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import {
  DESTINATIONS,
  listDrawableModels,
  listFormats,
  listPageSizes,
  listSupportedModels,
} from './exportOptions';

function findOption(options, value) {
  return options.find(option => option.value === value) ?? options[0];
}

/**
 * Returns { request, formats, pageSizes, updateChoices }. `request` describes the export that the
 * choices give; a remembered choice that does not fit the scope yields to the first option.
 */
export function useExportChoices(bundle, initialDiagramId) {
  const dispatch = useDispatch();
  const locale = useFormatLocale();
  const [activeLanguage] = useLanguageOrder(bundle.project.id);
  const savedChoices = useSelector(
    state => selectSettings(state).exportChoices,
  );
  const [choices, setChoices] = useState(() => ({
    ...savedChoices,
    scope: initialDiagramId ? 'diagram' : 'project',
    diagramId:
      initialDiagramId ?? listDrawableModels(bundle, null)[0]?.diagram.id,
    language: activeLanguage,
  }));

  function updateChoices(changes) {
    const nextChoices = { ...choices, ...changes };
    const { format, pageSize, destination } = nextChoices;
    setChoices(nextChoices);
    // An export works without its choices being remembered.
    dispatch(
      updateSettings({ exportChoices: { format, pageSize, destination } }),
    ).catch(console.warn);
  }

  const { scope } = choices;
  const diagram = bundle.models
    .map(model => model.diagram)
    .find(({ id }) => scope === 'diagram' && id === choices.diagramId);
  const diagramId = scope === 'diagram' ? choices.diagramId : null;
  const languageOrder = getLanguageOrder(bundle.project, choices.language);
  const models = listDrawableModels(bundle, diagramId);
  const formats = listFormats(models);
  const pageSizes = listPageSizes(scope, locale);
  const selectedFormat = findOption(formats, choices.format);
  const request = {
    bundle,
    scope,
    diagramId,
    models: listSupportedModels(selectedFormat, models),
    languageOrder,
    title: diagram ? getText(diagram.name, languageOrder) : bundle.project.name,
    format: selectedFormat,
    pageSize: findOption(pageSizes, choices.pageSize).value,
    destination: findOption(DESTINATIONS, choices.destination).value,
  };
  return { request, formats, pageSizes, updateChoices };
}
