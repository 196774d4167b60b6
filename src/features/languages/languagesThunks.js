import { listTimestampChanges, updateRow } from '../../database/changes';
import { getTimestamp } from '../../diagram/model/entities';
import { setText } from '../../diagram/model/localizedText';
import { selectProject } from '../library/librarySelectors';
import { commitDerivedChanges } from '../storage/storageThunks';
import { listProjectTexts } from './listProjectTexts';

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

function listLanguagesWith(state, projectId, language) {
  return [...new Set([...selectProject(state, projectId).languages, language])];
}

export const addLanguage = (projectId, language) =>
  commitDerivedChanges(state => [
    updateProject(projectId, {
      languages: listLanguagesWith(state, projectId, language),
    }),
  ]);

export const setDefaultLanguage = (projectId, defaultLanguage) =>
  commitDerivedChanges(state => [
    updateProject(projectId, {
      defaultLanguage,
      languages: listLanguagesWith(state, projectId, defaultLanguage),
    }),
  ]);

/** A text that has no other language moves to the default language, which cannot be removed. */
export const removeLanguage = ({ id: projectId }, language) =>
  commitDerivedChanges(async (state, reader) => {
    const { languages, defaultLanguage } = selectProject(state, projectId);
    if (language === defaultLanguage) {
      throw new Error(`language ${language} is the defaultLanguage`);
    }
    const projectTexts = listProjectTexts(
      await reader.readBundle(projectId, { includesDeleted: true }),
    ).filter(({ text }) => text[language]);
    const textChanges = projectTexts.map(projectText => {
      const { [language]: removedText, ...otherTexts } = projectText.text;
      const hasOtherTexts = Object.keys(otherTexts).length > 0;
      return updateText(
        projectText,
        hasOtherTexts ? otherTexts : { [defaultLanguage]: removedText },
      );
    });
    return [
      ...textChanges,
      ...listDiagramTimestamps(projectTexts),
      updateProject(projectId, {
        languages: languages.filter(code => code !== language),
      }),
    ];
  });

/** Changes `language` alone. A name whose last language is cleared returns to `projectText.text`. */
export const saveTranslation = (projectText, language, translation) =>
  commitDerivedChanges(async (state, reader) => {
    const { table, field } = projectText;
    const entity = await reader.readEntity(table, projectText.entity.id);
    if (!entity) {
      return [];
    }
    const text = setText(entity[field], language, translation);
    const isNameMissing = field === 'name' && Object.keys(text).length === 0;
    return [
      updateText(projectText, isNameMissing ? projectText.text : text),
      ...listDiagramTimestamps([projectText]),
    ];
  });
