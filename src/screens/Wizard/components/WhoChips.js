import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { isEditingBranch } from '../../../features/wizard/entryModes';
import { listNames } from '../../../features/wizard/listNames';

function ParticipantChips({ actions, values, disabled }) {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        label={t('wizard.who.from', { name: values.who })}
        disabled={disabled}
        onPress={() => actions.openNameField('who')}
        style={styles.name}
      />
      <IconButton
        icon="swap-horiz"
        color="iconForeground"
        label={t('wizard.who.swap')}
        disabled={disabled}
        onPress={actions.swapNames}
      />
      <Chip
        label={t('wizard.who.to', { name: values.recipient })}
        disabled={disabled}
        onPress={() => actions.openNameField('recipient')}
        style={styles.name}
      />
    </>
  );
}

/**
 * Chooses the lane of the next steps or, where tasks have participants, their sender and receiver.
 * `isCollapsed` lists the lanes only after a tap.
 */
export function WhoChips({ wizard, values, isCollapsed }) {
  const { t } = useTranslation();
  const { mapping, diagramNames, actions } = wizard;
  const { nameField, who } = values;
  const disabled = isEditingBranch(values);
  if (mapping.participantKeys && !nameField) {
    return (
      <ParticipantChips actions={actions} values={values} disabled={disabled} />
    );
  }
  const names =
    isCollapsed && !nameField ? [] : listNames(diagramNames, values);
  const shownName = isCollapsed && who;

  function chooseName(name) {
    if (nameField) {
      actions.chooseName(name);
    } else {
      actions.setFields({ who: name === who ? '' : name });
    }
  }

  return (
    <>
      {nameField ? (
        <Chip
          icon="close"
          label={t('common.cancel')}
          onPress={() => chooseName('')}
        />
      ) : (
        <Chip
          icon="person-add-alt"
          aria-label={
            shownName
              ? t('editor.labelBar.whoNamed', { name: shownName })
              : t('wizard.who.new')
          }
          label={shownName || t('editor.labelBar.who')}
          style={styles.opener}
          disabled={disabled}
          onPress={() => actions.openNameField('who')}
        />
      )}
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          isSelected={name === values[nameField ?? 'who']}
          disabled={disabled}
          onPress={() => chooseName(name)}
          style={styles.name}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: 180 },
  opener: { maxWidth: 132 },
});
