import { useTranslation } from 'react-i18next';
import { TEXT_STYLES } from '../../constants/fonts';
import { TextField } from '../common/TextField';

// The padding, and one blank line that invites the next entry.
const EXTRA_LINE_COUNT = 2;

/** A list, typed as one entry per line. */
export function LinesField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const lineCount = value.split('\n').length + EXTRA_LINE_COUNT;
  return (
    <TextField
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      placeholder={t('inspector.onePerLine')}
      value={value}
      onChangeText={onChange}
      inputStyle={{ minHeight: lineCount * TEXT_STYLES.body.lineHeight }}
      {...props}
    />
  );
}
