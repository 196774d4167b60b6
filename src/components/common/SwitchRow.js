import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { RADII } from '../../constants/dimensions';
import { createThemedStyles } from '../../context/ThemeContext';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch as a whole. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputStroke,
  },
  trackOn: { backgroundColor: colors.controlFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerForeground,
  },
}));
