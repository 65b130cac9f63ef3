import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that is one option of a `radiogroup`. */
export function RadioRow({ isSelected, ...rowProps }) {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color="brandText" />
  ) : (
    <Icon name="radiobox-blank" color="tertiaryText" />
  );

  return (
    <ListRow
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      trailing={indicator}
      {...rowProps}
    />
  );
}
