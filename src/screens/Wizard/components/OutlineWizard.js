import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/common/TextField';
import { PAGE_MARGIN } from '../../../constants/dimensions';
import { getElementName } from '../../../features/editor/getElementName';
import { useOutlineWizard } from '../../../features/wizard/useOutlineWizard';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { OutlinePreview } from './OutlinePreview';
import { WizardHeader } from './WizardHeader';

/** The text of an outline, above or beside the tree that it will become. */
export function OutlineWizard({ parameters }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const wizard = useOutlineWizard(parameters);
  const { model, parent, languageOrder, field } = wizard;
  const name = parent && getElementName(t, model, parent.id, languageOrder);
  return (
    <Screen
      header={
        <WizardHeader
          title={t('editor.header.pasteOutline')}
          subtitle={name && t('wizard.position.below', { name })}
          onFinish={wizard.finishOutline}
        />
      }
    >
      <View style={[styles.fill, isWide && styles.columns]}>
        <TextField
          ref={field.ref}
          label={t('wizard.outline.label')}
          accessory={
            <Chip
              icon="content-paste"
              label={t('wizard.outline.paste')}
              onPress={wizard.pasteOutline}
            />
          }
          placeholder={t('wizard.outline.placeholder')}
          error={wizard.errorMessage}
          value={field.value}
          onChangeText={field.onChange}
          multiline
          style={[styles.field, isWide && styles.fieldColumn]}
          inputStyle={styles.input}
        />
        <View style={styles.preview}>
          <OutlinePreview items={wizard.items} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  field: {
    flex: 2,
    minHeight: 150,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
  },
  fieldColumn: { flex: 3, minHeight: 0, paddingBottom: PAGE_MARGIN },
  input: { flex: 1, minHeight: 48 },
  preview: { flex: 3 },
});
