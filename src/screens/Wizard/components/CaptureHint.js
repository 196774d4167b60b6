import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ObjectSymbol } from '../../../components/canvas/ObjectSymbol';
import { Icon } from '../../../components/common/Icon';
import { Hint } from './Hint';

const PICTURED_KINDS = ['task', 'decision', 'end'];

export function CaptureHint({ wizard: { model, mapping } }) {
  const { t } = useTranslation();
  return (
    <Hint
      title={t('wizard.list.emptyTitle')}
      message={t('wizard.list.emptyMessage')}
    >
      <View style={styles.picture}>
        {PICTURED_KINDS.map((kind, index) => (
          <Fragment key={kind}>
            {index > 0 && <Icon name="east" size={20} color="edgeStroke" />}
            <ObjectSymbol
              diagramType={model.diagram.type}
              fields={mapping[kind]}
              width={56}
              height={40}
            />
          </Fragment>
        ))}
      </View>
    </Hint>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
