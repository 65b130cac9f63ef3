import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../contexts/ThemeContext';
import { useDataExport } from '../hooks/useDataExport';

export function DataExportRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'dataExport' });
  const { colors } = useTheme();
  const { isExporting, startExport } = useDataExport();
  const subtitle = t(isExporting ? 'inProgress' : 'description');

  return (
    <ListRow
      aria-label={t('title')}
      aria-busy={isExporting}
      accessibilityHint={subtitle}
      leading={<Icon name="tray-arrow-down" color="brandText" />}
      title={t('title')}
      subtitle={subtitle}
      trailing={isExporting && <ActivityIndicator aria-hidden color={colors.brandText} />}
      disabled={isExporting}
      onPress={startExport}
    />
  );
}
