import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { RadioRow } from '../../../components/RadioRow';
import { RowGroup } from '../../../components/RowGroup';
import { useServices } from '../../../contexts/ServicesContext';

/** Shows the field `name` of preferencesStore, and opens a sheet to choose among `options`. */
export function PreferenceRow({ name, options }) {
  const { t } = useTranslation('settings', { keyPrefix: name });
  const { preferencesStore } = useServices();
  const selectedOption = useStore(preferencesStore, (preferences) => preferences[name]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('title');

  function selectOption(option) {
    setIsSheetVisible(false);
    preferencesStore.setState({ [name]: option });
  }

  return (
    <>
      <ListRow
        aria-label={`${title}, ${t(selectedOption)}`}
        title={title}
        detail={<AppText color="secondaryText">{t(selectedOption)}</AppText>}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        label={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText color="secondaryText">{t('description')}</AppText>
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <RadioRow
              key={option}
              title={t(option)}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
