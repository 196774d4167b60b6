import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { omitRepeatedEnd } from '../../../diagram/wizard/insertSteps';
import { isOpenSequence } from '../../../diagram/wizard/steps';
import { getElementName } from '../../../features/editor/getElementName';

const NOTES = {
  continues: {
    icon: 'south',
    color: 'textMuted',
    key: 'wizard.list.continuesWith',
  },
  disconnects: {
    icon: 'warning-amber',
    color: 'accentText',
    key: 'wizard.list.disconnects',
  },
  complete: {
    icon: 'check-circle-outline',
    color: 'textMuted',
    key: 'wizard.list.complete',
  },
};

function findNote(model, steps, successor) {
  if (isOpenSequence(omitRepeatedEnd(model, steps, successor))) {
    return successor && NOTES.continues;
  }
  return successor ? NOTES.disconnects : NOTES.complete;
}

/** Says what follows the last step. */
export function OutcomeNote({ wizard, steps }) {
  const { t } = useTranslation();
  const {
    model,
    languageOrder,
    point: { successor },
  } = wizard;
  const note = findNote(model, steps, successor);
  const name =
    successor && getElementName(t, model, successor.id, languageOrder);
  return (
    <View style={styles.row}>
      {note && (
        <>
          <Icon name={note.icon} size={18} color={note.color} />
          <Text variant="secondary" color={note.color} style={styles.text}>
            {t(note.key, { name })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingTop: 8, paddingLeft: 17 },
  text: { flex: 1 },
});
