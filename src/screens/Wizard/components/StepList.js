import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { FORM_COLUMN_STYLE } from '../../../constants/dimensions';
import {
  getBranchEndIndex,
  listEnclosingBranchIds,
  listJumpTargetIds,
  listRows,
} from '../../../diagram/wizard/stepRows';
import { useRowReveal } from '../useRowReveal';
import { BranchActions } from './BranchActions';
import { BranchRails } from './BranchRails';
import { BranchRow } from './BranchRow';
import { CaptureHint } from './CaptureHint';
import { JumpRow } from './JumpRow';
import { OutcomeNote } from './OutcomeNote';
import { StepRow } from './StepRow';

/** Returns the rows of `steps`, with one that marks where the next step goes at `cursorIndex`. */
function buildListData(steps, branchId) {
  const rows = listRows(steps);
  const cursorIndex = getBranchEndIndex(steps, branchId);
  rows.splice(cursorIndex, 0, {
    // A new key for each position makes the row report its layout again.
    id: `cursor-${cursorIndex}`,
    branchIds: listEnclosingBranchIds(steps, branchId),
  });
  return { rows, cursorIndex };
}

function Rows({ wizard, steps }) {
  const { control, actions } = wizard;
  const [branchId, editedId, isPickingTarget] = useWatch({
    control,
    name: ['branchId', 'editedId', 'isPickingTarget'],
  });
  const { rows, cursorIndex } = buildListData(steps, branchId);
  const targetIds = isPickingTarget ? listJumpTargetIds(steps, branchId) : null;
  const revealProps = useRowReveal(
    editedId ? rows.findIndex(({ id }) => id === editedId) : cursorIndex,
  );

  function renderContent(row) {
    const props = { wizard, steps, row, isEdited: row.id === editedId };
    if (row.branch) {
      return <BranchRow {...props} isActive={row.id === branchId} />;
    }
    if (row.step) {
      const Row = row.step.targetId ? JumpRow : StepRow;
      return <Row {...props} targetIds={targetIds} />;
    }
    return branchId ? (
      <BranchActions
        {...props}
        branchId={branchId}
        isPickingTarget={isPickingTarget}
      />
    ) : (
      <OutcomeNote {...props} />
    );
  }

  function dropRow({ from, to }) {
    const otherIds = rows.map(({ id }) => id);
    const [stepId] = otherIds.splice(from, 1);
    actions.dropStep(stepId, otherIds.slice(0, to));
  }

  return (
    <ReorderableList
      {...revealProps}
      data={rows}
      keyExtractor={({ id }) => id}
      initialNumToRender={24}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
      onReorder={dropRow}
      renderItem={({ item }) => (
        <BranchRails row={item} activeBranchId={branchId}>
          {renderContent(item)}
        </BranchRails>
      )}
    />
  );
}

export function StepList({ wizard }) {
  const steps = useWatch({ control: wizard.control, name: 'steps' });
  return steps.length > 0 ? (
    <Rows wizard={wizard} steps={steps} />
  ) : (
    <CaptureHint wizard={wizard} />
  );
}

const styles = StyleSheet.create({
  content: { ...FORM_COLUMN_STYLE, paddingVertical: 8 },
});
