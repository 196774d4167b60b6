import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ObjectSymbol } from '../../../components/canvas/ObjectSymbol';
import { Card } from '../../../components/cards/Card';
import { FittedText } from '../../../components/common/FittedText';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { DragHandle } from '../../../components/fields/DragHandle';
import { TOUCH_TARGET_SIZE } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { joinDetails } from '../../../diagram/text/joinDetails';
import {
  getStepName,
  KIND_NAME_KEYS,
} from '../../../features/wizard/getRowName';
import { useWindowClass } from '../../../hooks/useWindowClass';

// In a narrower row, the symbol alone tells the kind.
const MIN_KIND_ROW_WIDTH = 340;
const INDENT_WIDTH = 28;

function describeStep(t, { step, startsFlow }) {
  const { kind, who, recipient } = step;
  const participants = kind === 'task' ? `${who} → ${recipient}` : '';
  return joinDetails([
    startsFlow && t('wizard.list.startsFlow'),
    recipient ? participants : who,
  ]);
}

/** A tap edits the step or, while `targetIds` is set, picks it as the step to go back to. */
export function StepRow({ wizard, steps, row, isEdited, targetIds }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowClass();
  const { model, mapping, actions } = wizard;
  const { step } = row;
  const name = getStepName(t, steps, step);
  const kindName = t(KIND_NAME_KEYS[step.kind]);
  const details = describeStep(t, row);
  const isTarget = Boolean(targetIds?.includes(step.id));
  const rowWidth = width - row.branchIds.length * INDENT_WIDTH;
  const showsKind =
    name !== kindName && rowWidth >= MIN_KIND_ROW_WIDTH * fontScale;
  return (
    <Card style={[styles.card, (isEdited || isTarget) && styles.marked]}>
      <Touchable
        aria-label={[name, kindName, details].filter(Boolean).join(', ')}
        aria-selected={isEdited}
        disabled={targetIds !== null && !isTarget}
        onPress={() =>
          isTarget ? actions.pickTarget(step.id) : actions.editStep(step)
        }
        style={styles.body}
      >
        <ObjectSymbol
          diagramType={model.diagram.type}
          fields={mapping[step.kind]}
          width={34}
          height={30}
        />
        <View style={styles.texts}>
          <FittedText variant="bodyBold" numberOfLines={3}>
            {name}
          </FittedText>
          {details ? (
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {details}
            </Text>
          ) : null}
        </View>
        {showsKind && (
          <Text variant="secondary" color="textMuted">
            {kindName}
          </Text>
        )}
        {isTarget && (
          <Icon name="replay" color="accentText" style={styles.targetIcon} />
        )}
      </Touchable>
      {!isTarget && (
        <DragHandle
          label={t('wizard.list.move', { name })}
          isFirst={step.id === steps[0].id}
          isLast={step.id === steps.at(-1).id}
          onMove={offset => actions.moveStepBy(step.id, offset)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    marginVertical: 4,
    borderWidth: 1.5,
    borderColor: colors.surfaceBackground,
  },
  marked: { borderColor: colors.selectionStroke },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 8,
    paddingVertical: 4,
  },
  texts: { flex: 1 },
  targetIcon: { marginLeft: 2, marginRight: 10 },
}));
