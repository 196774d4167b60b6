import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import {
  findStep,
  hasNestedSteps,
  STEP_KINDS,
} from '../../../diagram/wizard/steps';
import {
  isEditingBranch,
  resolveKind,
} from '../../../features/wizard/entryModes';
import { KIND_NAME_KEYS } from '../../../features/wizard/getRowName';

export function KindChips({ wizard: { mapping, actions }, values }) {
  const { t } = useTranslation();
  if (isEditingBranch(values)) {
    return (
      <Text variant="labelBold" color="textMuted">
        {t('editor.labelBar.branchLabel')}
      </Text>
    );
  }
  const selectedKind = values.nameField ? null : resolveKind(values);
  const editedStep = values.editedId && findStep(values.steps, values.editedId);
  // Another kind would have no place for the steps in its branches.
  const isLocked = Boolean(
    values.nameField || (editedStep && hasNestedSteps(editedStep)),
  );
  return STEP_KINDS.filter(kind => mapping[kind]).map(kind => (
    <Chip
      key={kind}
      label={t(KIND_NAME_KEYS[kind])}
      isSelected={kind === selectedKind}
      disabled={isLocked && kind !== selectedKind}
      onPress={() => actions.setFields({ kind })}
    />
  ));
}
