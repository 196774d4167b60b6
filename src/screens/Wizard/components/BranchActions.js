import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import {
  findBranch,
  findSplit,
  isOpenSequence,
} from '../../../diagram/wizard/steps';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

function TargetPrompt({ onCancel }) {
  const { t } = useTranslation();
  const prompt = t('wizard.branches.pickTarget');
  useAnnouncement(prompt);
  return (
    <View style={styles.row}>
      <Text variant="labelBold" color="accentText" style={styles.prompt}>
        {prompt}
      </Text>
      <Chip label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

/** The ways to leave the current branch. */
export function BranchActions({ wizard, steps, branchId, isPickingTarget }) {
  const { t } = useTranslation();
  const { actions } = wizard;
  if (isPickingTarget) {
    return <TargetPrompt onCancel={actions.leaveModes} />;
  }
  const canGoBack =
    findSplit(steps, branchId).kind === 'decision' &&
    isOpenSequence(findBranch(steps, branchId).steps);
  return (
    <View style={styles.row}>
      <Chip
        icon="add"
        label={t('wizard.branches.add')}
        onPress={actions.addBranch}
      />
      <Chip
        icon="merge"
        label={t('wizard.branches.join')}
        onPress={actions.joinBranches}
      />
      {canGoBack && (
        <Chip
          icon="replay"
          label={t('wizard.branches.goBack')}
          onPress={actions.startPickingTarget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  prompt: { flex: 1 },
});
