import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScene } from '../../../components/canvas/useScene';
import { ScrollPage } from '../../../components/common/ScrollPage';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { PAGE_MARGIN } from '../../../constants/dimensions';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { DestinationList } from './DestinationList';
import { ExportPreview } from './ExportPreview';
import { FormatOptions } from './FormatOptions';
import { ScopeSelector } from './ScopeSelector';

/** The scope and preview, followed by the options or, in a wide landscape window, beside them. */
export function ExportForm({ choices, isDiagramFixed }) {
  const { t } = useTranslation();
  const { isWide, isLandscape, isTablet } = useWindowClass();
  const { request, updateChoices } = choices;
  const model = request.scope === 'diagram' ? request.models[0] : null;
  const layout = useScene(model, request.languageOrder);
  const scene = model && !layout.isComputing ? layout.scene : null;

  const renderSource = previewStyle => (
    <>
      <ScopeSelector choices={choices} isDiagramFixed={isDiagramFixed} />
      <ExportPreview
        request={request}
        scene={scene}
        error={layout.error}
        style={previewStyle}
      />
    </>
  );
  const options = (
    <>
      <SectionHeading
        title={t('exports.format')}
        style={styles.formatHeading}
      />
      <FormatOptions choices={choices} scene={scene} />
      <SectionHeading title={t('exports.destination')} style={styles.heading} />
      <DestinationList
        destination={request.destination}
        onChange={destination => updateChoices({ destination })}
      />
    </>
  );

  return isWide && isLandscape ? (
    <View style={styles.columns}>
      <View style={[styles.source, styles.sourceColumn]}>
        {renderSource(styles.fill)}
      </View>
      <View style={styles.optionsColumn}>
        <ScrollView contentContainerStyle={styles.options}>
          {options}
        </ScrollView>
      </View>
    </View>
  ) : (
    <ScrollPage contentStyle={styles.page}>
      <View style={styles.source}>
        {renderSource(isTablet ? styles.tabletPreview : styles.phonePreview)}
      </View>
      {options}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 12 },
  source: { gap: 12, paddingTop: 12 },
  phonePreview: { height: 156 },
  tabletPreview: { height: 440 },
  heading: { paddingTop: 16 },
  formatHeading: { paddingTop: 16, paddingBottom: 4 },
  columns: { flex: 1, flexDirection: 'row' },
  sourceColumn: { flex: 1, paddingLeft: PAGE_MARGIN, paddingBottom: 12 },
  fill: { flex: 1 },
  optionsColumn: { width: 400 },
  options: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 12 },
});
