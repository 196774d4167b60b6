import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { SymbolTile } from '../../../components/canvas/ObjectSymbol';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { createThemedStyles } from '../../../context/ThemeContext';
import { splitAtMatch } from '../../../features/search/splitAtMatch';

/** Inherits the font of the text that it is nested in. */
function HighlightedText({ prefix, parts }) {
  const styles = useStyles();
  return (
    <>
      {prefix}
      {parts.before}
      <NativeText style={styles.match}>{parts.match}</NativeText>
      {parts.after}
    </>
  );
}

export function ResultRow({ entry, query, onPress }) {
  const { t } = useTranslation();
  const { diagram, element, label, details } = entry;
  const type = t(entry.typeNameKey);
  const labelParts = splitAtMatch(label.text, query);
  const detail =
    !labelParts && details.find(({ text }) => splitAtMatch(text, query));
  return (
    <ListRow
      leading={
        element.objectType ? (
          <SymbolTile diagramType={diagram.type} fields={element} />
        ) : (
          <IconTile icon="arrow-right-alt" />
        )
      }
      title={
        labelParts ? <HighlightedText parts={labelParts} /> : label.text || type
      }
      isItalic={label.isFallback}
      subtitle={
        detail ? (
          <HighlightedText
            prefix={t('search.fieldPrefix', {
              type,
              field: detail.name ?? t(detail.nameKey),
            })}
            parts={splitAtMatch(detail.text, query)}
          />
        ) : (
          type
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {
    backgroundColor: colors.highlightBackground,
    color: colors.textDefault,
  },
}));
