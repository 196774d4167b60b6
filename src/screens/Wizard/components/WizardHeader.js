import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Header } from '../../../components/common/Header';

export function WizardHeader({ title, subtitle, onFinish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      subtitle={subtitle}
      onClose={() => navigation.goBack()}
      trailing={
        <Button
          variant="accent"
          isCompact
          label={t('wizard.finish')}
          onPress={onFinish}
        />
      }
    />
  );
}
