import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { getText } from '../../diagram/model/localizedText';
import { useLanguageOrder } from '../languages/useLanguageOrder';
import { loadBundle } from '../storage/storageThunks';
import { deleteDefinition, updateDefinition } from './attributesThunks';
import { convertValue, listValueUpdates } from './convertValues';
import { useValueFormat } from './useValueFormat';

/**
 * Returns { requestUpdate, requestDeletion }. Each first says how many values it affects, those in
 * deleted diagrams included, and resolves whether it was carried out.
 */
export function useDefinitionChanges(projectId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showConfirmation } = useOverlays();
  const languageOrder = useLanguageOrder(projectId);
  const format = useValueFormat();

  async function loadValueUpdates(definition, mapValue) {
    const { models } = await dispatch(
      loadBundle(projectId, { includesDeleted: true }),
    );
    return listValueUpdates(models, definition, mapValue);
  }

  function confirmUpdate(definition, dataType, valueUpdates) {
    const lostCount = valueUpdates.filter(({ value }) => value === null).length;
    const countsByKey =
      dataType === definition.dataType
        ? { 'attributes.change.removedOption': lostCount }
        : {
            'attributes.change.converted': valueUpdates.length - lostCount,
            'attributes.change.unconvertible': lostCount,
          };
    const sentences = Object.entries(countsByKey)
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(key, { count }));
    return (
      sentences.length === 0 ||
      showConfirmation({
        title: t('attributes.change.title', {
          name: getText(definition.name, languageOrder),
        }),
        message: sentences.join(' '),
        confirmLabel: t('attributes.change.confirm'),
        isDestructive: lostCount > 0,
      })
    );
  }

  async function requestUpdate(definition, fields, optionRows) {
    const { dataType } = fields;
    const isAffected = value =>
      dataType !== definition.dataType || definition.options.includes(value);
    const valueUpdates = await loadValueUpdates(definition, value =>
      isAffected(value)
        ? convertValue(value, { dataType, optionRows }, format)
        : value,
    );
    if (!(await confirmUpdate(definition, dataType, valueUpdates))) {
      return false;
    }
    await dispatch(updateDefinition(definition, fields, valueUpdates));
    return true;
  }

  async function requestDeletion(definition) {
    const valueUpdates = await loadValueUpdates(definition, () => null);
    const count = valueUpdates.length;
    const isConfirmed = await showConfirmation({
      title: t('attributes.deletion.title', {
        name: getText(definition.name, languageOrder),
      }),
      message:
        count > 0
          ? t('attributes.deletion.message', { count })
          : t('attributes.deletion.unused'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    await dispatch(deleteDefinition(definition, valueUpdates));
    return true;
  }

  return { requestUpdate, requestDeletion };
}
