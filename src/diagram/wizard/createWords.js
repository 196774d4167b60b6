/** Returns the texts that the wizard writes into a diagram, in its `language`, and those that it recognizes. */
export function createWords(t, language) {
  const options = { lng: language };
  const listAnswers = lng => [
    t('editor.labelBar.yes', { lng }),
    t('editor.labelBar.no', { lng }),
  ];
  return {
    language,
    answers: listAnswers(language),
    // An undefined language is that of the interface.
    knownAnswers: [language, undefined, 'en'].flatMap(listAnswers),
    start: t('wizard.generated.start', options),
    end: t('wizard.kinds.end', options),
    continue: t('wizard.generated.continue', options),
    participants: [
      t('wizard.generated.firstParticipant', options),
      t('wizard.generated.secondParticipant', options),
    ],
    formatOption: number =>
      t('wizard.generated.option', { ...options, number }),
    formatTaskDone: name =>
      t('wizard.generated.taskDone', { ...options, name }),
  };
}
