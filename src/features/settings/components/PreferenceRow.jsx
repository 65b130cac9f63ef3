import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useServices } from '../../../contexts/ServicesContext';

function OptionRow({ label, isSelected, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      title={label}
      trailing={
        isSelected ? (
          <Icon name="radiobox-marked" color="brandText" />
        ) : (
          <Icon name="radiobox-blank" color="tertiaryText" />
        )
      }
      onPress={onPress}
    />
  );
}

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
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="secondaryText">{t('description')}</AppText>
        <RowGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <OptionRow
              key={option}
              label={t(option)}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
