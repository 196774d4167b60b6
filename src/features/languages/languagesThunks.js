import { listTimestampChanges, updateRow } from '../../database/changes';
import { getTimestamp } from '../../diagram/model/entities';
import { setText } from '../../diagram/model/localizedText';
import { selectProject } from '../library/librarySelectors';
import { commitChanges } from '../storage/storageThunks';

function updateProject(projectId, values) {
  return updateRow('projects', projectId, {
    ...values,
    updatedAt: getTimestamp(),
  });
}

function updateText({ table, entity, field }, text) {
  return updateRow(table, entity.id, { [field]: text });
}

function listDiagramTimestamps(projectTexts) {
  const diagrams = new Set(
    projectTexts.map(({ diagram }) => diagram).filter(Boolean),
  );
  return [...diagrams].flatMap(listTimestampChanges);
}

export const addLanguage = (projectId, language) => (dispatch, getState) => {
  const { languages } = selectProject(getState(), projectId);
  return dispatch(
    commitChanges([
      updateProject(projectId, { languages: [...languages, language] }),
    ]),
  );
};

export const setDefaultLanguage = (projectId, defaultLanguage) =>
  commitChanges([updateProject(projectId, { defaultLanguage })]);

/** `projectTexts` are those that have `language`. One that has no other language moves to the default language. */
export function removeLanguage(project, language, projectTexts) {
  const textChanges = projectTexts.map(projectText => {
    const { [language]: removedText, ...otherTexts } = projectText.text;
    const hasOtherTexts = Object.keys(otherTexts).length > 0;
    return updateText(
      projectText,
      hasOtherTexts ? otherTexts : { [project.defaultLanguage]: removedText },
    );
  });
  return commitChanges([
    ...textChanges,
    ...listDiagramTimestamps(projectTexts),
    updateProject(project.id, {
      languages: project.languages.filter(code => code !== language),
    }),
  ]);
}

export const saveTranslation = (projectText, language, translation) =>
  commitChanges([
    updateText(projectText, setText(projectText.text, language, translation)),
    ...listDiagramTimestamps([projectText]),
  ]);
