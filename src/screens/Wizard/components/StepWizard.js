import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getElementName } from '../../../features/editor/getElementName';
import { useStepWizard } from '../../../features/wizard/useStepWizard';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { EntryBar } from './EntryBar';
import { StepList } from './StepList';
import { WizardHeader } from './WizardHeader';

const POSITION_KEYS = {
  after: 'wizard.position.after',
  before: 'wizard.position.before',
  newFlow: 'wizard.position.newFlow',
};

export function StepWizard({ parameters }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useContentInsets();
  const wizard = useStepWizard(parameters);
  const { model, point, languageOrder, actions } = wizard;
  const name =
    point.anchor && getElementName(t, model, point.anchor.id, languageOrder);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.page}>
      <WizardHeader
        title={t('editor.header.wizard')}
        subtitle={t(POSITION_KEYS[point.position], { name })}
        onFinish={actions.finishCapture}
      />
      <View style={[styles.page, sideInsets]}>
        <StepList wizard={wizard} />
      </View>
      <View
        style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}
      >
        <EntryBar wizard={wizard} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.pageBackground },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.dividerStroke,
    backgroundColor: colors.surfaceBackground,
  },
}));
