import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { RADII } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../context/ThemeContext';
import { getStepName } from '../../../features/wizard/getRowName';

export function JumpRow({ wizard, steps, row }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getStepName(t, steps, row.step);
  return (
    <View style={styles.row}>
      <Icon name="replay" size={20} />
      <Text
        variant="label"
        color="controlFill"
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      <IconButton
        icon="close"
        size={20}
        label={t('wizard.list.remove', { name })}
        onPress={() => wizard.actions.deleteRow(row.id)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: 4,
    paddingLeft: 17,
    borderRadius: RADII.card,
    backgroundColor: colors.controlTint,
  },
  name: { flex: 1 },
}));
